import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export const digest = (text: string) =>
  createHash('sha256').update(text).digest('hex');

export const sign = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('hex');

export const isSameSecret = (given: string, expected: string) =>
  timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));
