import { DAY_MS, later } from '@cotiza/domain';
import { idField } from '@cotiza/domain/schemas';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import sharp from 'sharp';
import type { Database } from '../db/database';
import { found, invalidField, Refusal } from '../refusal';
import type { Services, Tx } from '../services';
import { photos, type PhotoRow } from './tables';

const LONGEST_SIDE_PIXELS = 1600;
const MOST_PIXELS = 50_000_000;
const UNUSED_PHOTO_DAYS = 7;

// No other decoder, SVG's above all, ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

const urlOf = (id: string) => `/photos/${id}`;

/** Encoding the pixels afresh leaves behind all metadata, the camera's position included. */
export async function cleanPhoto(upload: Buffer) {
  try {
    return await sharp(upload, {
      limitInputPixels: MOST_PIXELS,
      autoOrient: true,
    })
      .resize(LONGEST_SIDE_PIXELS, LONGEST_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    throw new Refusal('bad_photo');
  }
}

export async function storePhoto(
  tx: Tx,
  providerId: string | null,
  jpeg: Buffer,
) {
  const { id } = found(
    await tx.db
      .insert(photos)
      .values({ providerId, jpeg, createdAt: tx.now })
      .returning({ id: photos.id }),
  );
  return { url: urlOf(id) };
}

export const findPhoto = async (db: Database, id: string) =>
  found(await db.select().from(photos).where(eq(photos.id, id)));

interface PhotoUse {
  providerId: string | null;
  usedIn: NonNullable<PhotoRow['usedIn']>;
  field: string;
}

/** Only photos that the caller uploaded here can be attached, so no address leads anywhere else. */
export async function claimPhotos(
  tx: Tx,
  urls: readonly string[],
  { providerId, usedIn, field }: PhotoUse,
) {
  const owned = providerId
    ? eq(photos.providerId, providerId)
    : isNull(photos.providerId);
  const ids = urls.map(url => idField.safeParse(url.split('/photos/')[1]).data);
  // Sorted, so that two claims of the same photos lock them in one order.
  for (const id of ids.toSorted()) {
    const unclaimed = or(isNull(photos.usedIn), eq(photos.usedIn, usedIn));
    const claimed = id
      ? await tx.db
          .update(photos)
          .set({ usedIn })
          .where(and(eq(photos.id, id), owned, unclaimed))
          .returning({ id: photos.id })
      : [];
    if (claimed.length === 0) throw invalidField(field, 'unknown_photo');
  }
  return ids.map(id => urlOf(String(id)));
}

export async function dropUnusedPhotos({ db, clock }: Services) {
  await db
    .delete(photos)
    .where(
      and(
        isNull(photos.usedIn),
        lt(photos.createdAt, later(clock.now(), -UNUSED_PHOTO_DAYS * DAY_MS)),
      ),
    );
}
