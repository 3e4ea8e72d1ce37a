import type { TransactionReason } from '@cotiza/domain';
import type { Pair, Texts } from '../bilingual';

export const transaction: Record<TransactionReason, Pair> = {
  topup: ['Recarga', 'Top-up'],
  acceptance: ['Comisión', 'Commission'],
  extra: ['Comisión por adicional', 'Commission on an extra'],
  cancellation: ['Reembolso', 'Refund'],
  report: ['Reembolso', 'Refund'],
  void: ['Reembolso', 'Refund'],
  referral: ['Crédito por referido', 'Referral credit'],
  referral_reversal: [
    'Crédito por referido anulado',
    'Referral credit reversed',
  ],
};

export const wallet = {
  balance: ['Saldo', 'Balance'],
  exposure_zero: [
    'Solo pagas cuando un cliente acepta.',
    'You pay only when a customer accepts.',
  ],
  exposure_one: [
    'Tu cotización enviada costaría {{amount}}',
    'Your sent quote would cost {{amount}}',
  ],
  exposure_other: [
    'Tus {{count}} cotizaciones enviadas costarían {{amount}}',
    'Your {{count}} sent quotes would cost {{amount}}',
  ],
  debt: [
    'Debes {{amount}} en comisiones. Recarga para volver a enviar cotizaciones.',
    'You owe {{amount}} in commission. Top up to send quotes again.',
  ],
  mayBeOld: [
    'La señal está lenta. Este saldo puede haber cambiado.',
    'The signal is slow. This balance may have changed.',
  ],
  topUp: ['Recargar', 'Top up'],
  empty: ['Todavía no hay movimientos', 'No transactions yet'],
  emptyText: [
    'Aquí verás cada recarga, comisión y reembolso.',
    'Every top-up, commission and refund will show here.',
  ],
  rate: ['{{percent}}% de {{total}}', '{{percent}}% of {{total}}'],
  minimum: [
    'Mínimo de {{minimum}} sobre {{total}}',
    'Minimum of {{minimum}} on {{total}}',
  ],
  lessCharged: [
    '{{sum}}, menos {{charged}} ya cobrados',
    '{{sum}}, less {{charged}} already charged',
  ],
  why: {
    topup: ['Con tarjeta', 'By card'],
    cancellation: ['El cliente canceló', 'The customer cancelled'],
    report: ['Por tu reporte', 'For your report'],
    void: ['Trabajo anulado', 'Job voided'],
    referral: [
      'A tu invitado le aceptaron una cotización',
      "Your invitee's quote was accepted",
    ],
    referral_reversal: [
      'Ese trabajo de tu invitado se canceló',
      "That job of your invitee's was cancelled",
    ],
  },
  balanceAfter: ['Saldo {{amount}}', 'Balance {{amount}}'],
  pending: ['Pendiente', 'Pending'],
  failed: ['Rechazada', 'Failed'],
} as const satisfies Texts;

export const topUp = {
  title: ['Recargar saldo', 'Top up'],
  forSend: [
    'Te faltan {{shortfall}} para enviar. Tu borrador te espera.',
    'You are {{shortfall}} short of sending. Your draft is waiting.',
  ],
  amount: ['Monto', 'Amount'],
  range: ['De {{min}} a {{max}}.', 'From {{min}} to {{max}}.'],
  pay: ['Pagar con tarjeta', 'Pay by card'],
  page: ['Página de pago', 'Payment page'],
  waiting: [
    'Recarga de {{amount}} pendiente. Se acredita cuando el banco la confirme.',
    'Top-up of {{amount}} pending. It is credited once the bank confirms it.',
  ],
  another: ['Otro monto', 'Other amount'],
  succeeded: ['Recarga recibida', 'Top-up received'],
  succeededText: [
    'Acreditamos {{amount}}. Tu saldo es {{balance}}.',
    'We credited {{amount}}. Your balance is {{balance}}.',
  ],
  failed: ['El pago no pasó', 'The payment did not go through'],
  failedText: [
    'Tu saldo no cambió. Prueba con otra tarjeta.',
    'Your balance has not changed. Try another card.',
  ],
  backToSend: ['Volver a mi cotización', 'Back to my quote'],
} as const satisfies Texts;
