export interface SmsMessage {
  phone: string;
  text: string;
  code: string;
}

export interface SmsGateway {
  /** Rejects when the message may not have gone out. */
  send(message: SmsMessage): Promise<void>;
}
