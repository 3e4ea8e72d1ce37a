import type { ExtraState, VisitState } from '@cotiza/domain';
import type { Pair, Texts } from '../bilingual';

export const job = {
  title: { work: ['Trabajo', 'Job'], goods: ['Pedido', 'Order'] },
  diagnosisAndVisit: ['Diagnóstico y visita', 'Diagnosis and visit'],
  approved: ['Adicionales aprobados', 'Approved extras'],
  approvedLessVisit: ['Aprobado, menos la visita', 'Approved, less the visit'],
  total: ['Total del trabajo', 'Job total'],
  refunded: ['Comisión devuelta', 'Commission refunded'],
  chosen: {
    delivery: ['Entrega a domicilio', 'Delivery'],
    pickup: ['El cliente pasa a recoger', 'The customer picks up'],
    onsite: ['En el lugar', 'On-site'],
  },
  quoted: ['Lo que cotizaste', 'What you quoted'],
  seeAll: ['Ver los {{count}} artículos', 'See all {{count}} items'],
  note: ['Nota', 'Note'],
  lastDay: ['Válida hasta', 'Valid until'],
  warrantyUntil: ['Garantía hasta el {{day}}', 'Warranty until {{day}}'],
  complete: ['Completar', 'Complete'],
  completeTitle: ['¿Marcar como completado?', 'Mark as complete?'],
  completeText: [
    'Le pedimos al cliente que confirme y te califique. No se puede deshacer.',
    'We ask the customer to confirm and rate you. This cannot be undone.',
  ],
  completeWithdraws_one: [
    'Se retira el adicional por aprobar: {{titles}}.',
    'The pending extra is withdrawn: {{titles}}.',
  ],
  completeWithdraws_other: [
    'Se retiran los {{count}} adicionales por aprobar: {{titles}}.',
    'The {{count}} pending extras are withdrawn: {{titles}}.',
  ],
  completeCancels: [
    'Se cancela la visita, que no está realizada.',
    'The visit, which is not done, is cancelled.',
  ],
  awaitingConfirmation: [
    'Falta que el cliente confirme. Si no responde en {{count}} días, se confirma solo.',
    'The customer has yet to confirm. With no answer in {{count}} days it is confirmed by itself.',
  ],
  review: ['Calificación del cliente', "The customer's rating"],
  stars: ['{{count}} de 5 estrellas', '{{count}} of 5 stars'],
  lossTitle: ['Cómo quedó tu precio', 'How your price compared'],
  lossLowest: [
    'El tuyo era el más bajo de {{of}}.',
    'Yours was the lowest of {{of}}.',
  ],
  lossRank: [
    'El tuyo quedó en el puesto {{rank}} de {{of}}, del más bajo al más alto.',
    'Yours came number {{rank}} of {{of}}, from lowest to highest.',
  ],
  winnerComplete: [
    'La cotización que ganó estaba completa.',
    'The winning quote was complete.',
  ],
  winnerPartial: [
    'La cotización que ganó era parcial.',
    'The winning quote was partial.',
  ],
  noCharge: ['No se te cobró nada.', 'You were charged nothing.'],
  unconfirmed: [
    'Sin conexión: no pudimos confirmar el envío. Lo que escribiste está guardado y reintentar no lo duplica.',
    'No connection: we could not confirm the send. What you wrote is saved, and retrying will not send it twice.',
  ],
} as const satisfies Texts;

export const jobFacts = {
  visitToday: ['Visita hoy', 'Visit today'],
  visitOn: ['Visita: {{window}}', 'Visit: {{window}}'],
  visitUntimed: ['Falta acordar la visita', 'The visit needs a time'],
  pendingExtras_one: [
    '{{count}} adicional por aprobar',
    '{{count}} extra pending',
  ],
  pendingExtras_other: [
    '{{count}} adicionales por aprobar',
    '{{count}} extras pending',
  ],
  rank: [
    'Tu precio: puesto {{rank}} de {{of}}',
    'Your price: number {{rank}} of {{of}}',
  ],
} as const satisfies Texts;

export const visitState: Record<VisitState, Pair> = {
  proposed: ['Sin horario', 'No time set'],
  scheduled: ['Programada', 'Scheduled'],
  done: ['Realizada', 'Done'],
  no_show: ['No se presentó', 'No-show'],
  cancelled: ['Cancelada', 'Cancelled'],
};

export const visit = {
  offered: ['Horarios que ofreciste', 'Times that you offered'],
  feeCredited: [
    'Su costo se descuenta de la reparación',
    'Its fee counts toward the repair',
  ],
  feeCredited_service: [
    'Su costo se descuenta del trabajo',
    'Its fee counts toward the work',
  ],
  agreeByPhone: [
    'Llama al cliente y acuerden el horario.',
    'Call the customer and agree on a time.',
  ],
  overdue: [
    'El horario ya pasó. Anota cómo te fue.',
    'The time has passed. Record how it went.',
  ],
  afterNoShow: [
    'Acuerda otro horario, o repórtalo si no logras hablar con el cliente.',
    'Agree on another time, or report it if you cannot reach the customer.',
  ],
  schedule: ['Poner horario', 'Set the time'],
  reschedule: ['Reprogramar', 'Reschedule'],
  confirmTime: ['Confirmar {{window}}', 'Confirm {{window}}'],
  chooseTime: ['Elige un horario', 'Choose a time'],
  record: ['Anotar hallazgos', 'Record findings'],
  resume: ['Seguir anotando', 'Continue the findings'],
  findings: ['Hallazgos', 'Findings'],
  findingsField: ['Qué encontraste', 'What you found'],
  findingsHint: [
    'El cliente verá el texto y las fotos. No se cambian después de enviar.',
    'The customer will see the text and the photos. They cannot be changed once sent.',
  ],
  sendFindings: ['Enviar al cliente', 'Send to the customer'],
  noShow: ['No se presentó', 'No-show'],
  noShowTitle: ['¿El cliente no se presentó?', 'The customer did not show?'],
  noShowText: [
    'Queda anotado y se le avisa. Después puedes reprogramar o reportar el problema.',
    'It is recorded and they are told. Afterwards you can reschedule or report the problem.',
  ],
  noShowConfirm: ['Anotar', 'Record it'],

  noShowReport: [
    'El cliente no se presentó a la visita ({{window}}).',
    'The customer did not show for the visit ({{window}}).',
  ],
} as const satisfies Texts;

export const extraState: Record<ExtraState, Pair> = {
  pending: ['Por aprobar', 'Pending'],
  approved: ['Aprobado', 'Approved'],
  declined: ['Rechazado', 'Declined'],
  withdrawn: ['Retirado', 'Withdrawn'],
  expired: ['Vencido', 'Expired'],
};

export const extras = {
  propose: ['Proponer', 'Propose'],
  resume: ['Seguir borrador', 'Continue draft'],
  none: [
    '¿Hace falta algo más? Proponlo y espera a que el cliente lo apruebe antes de empezar.',
    'Is more work needed? Propose it, and wait for approval before you start.',
  ],
  visitFirst: [
    'Anota los hallazgos de la visita para poder proponer la reparación.',
    "Record the visit's findings before you propose the repair.",
  ],
  visitFirst_service: [
    'Anota los hallazgos de la visita para poder proponer el trabajo.',
    "Record the visit's findings before you propose the work.",
  ],
  expires: ['Vence: {{moment}}', 'Expires: {{moment}}'],
  withdraw: ['Retirar adicional', 'Withdraw extra'],
  withdrawTitle: ['¿Retirar el adicional?', 'Withdraw the extra?'],
  withdrawText: [
    'El cliente ya no podrá aprobar «{{title}}».',
    'The customer can no longer approve “{{title}}”.',
  ],
} as const satisfies Texts;

export const problem = {
  title: ['Reportar problema', 'Report problem'],
  short: ['Reportar', 'Report'],
  why: ['Qué pasó', 'What happened'],
  reason: {
    customer_unreachable: ['El cliente no responde', 'Customer unreachable'],
    wrong_info: ['Información incorrecta', 'Wrong information'],
    payment_issue: ['Problema con el pago', 'Payment issue'],
    other: ['Otro', 'Other'],
  },
  chooseReason: ['Elige un motivo.', 'Choose a reason.'],
  text: ['Cuéntanos más', 'Tell us more'],
  hint: [
    'El trabajo queda en pausa mientras Cotiza lo revisa.',
    'The job is paused while Cotiza looks into it.',
  ],
  send: ['Enviar reporte', 'Send report'],
  sent: ['Reporte enviado', 'Report sent'],
  standing: {
    open: ['Reporte abierto', 'Report open'],
    reviewing: ['Reporte en revisión', 'Report under review'],
    resolved: ['Reporte resuelto', 'Report resolved'],
  },
  paused: [
    'El trabajo está en pausa. Te avisamos cuando Cotiza responda.',
    'The job is paused. We will tell you when Cotiza answers.',
  ],
  outcome: {
    resume: ['El trabajo sigue.', 'The job goes on.'],
    void: ['El trabajo se anuló.', 'The job was voided.'],
  },
  refund: ['Te devolvimos {{amount}}.', 'We refunded {{amount}}.'],
  answer: ['Respuesta de Cotiza', "Cotiza's answer"],
} as const satisfies Texts;

export const photoTray = {
  camera: ['Tomar foto', 'Take a photo'],
  gallery: ['Elegir foto', 'Choose a photo'],
  count: [
    'Fotos (opcional): {{count}} de {{most}}',
    'Photos (optional): {{count}} of {{most}}',
  ],
  remove: ['Quitar la foto {{number}}', 'Remove photo {{number}}'],
  reload: ['Cargar otra vez la foto {{number}}', 'Load photo {{number}} again'],
  darkCamera: [
    'Si la cámara se veía negra, permite que Cotiza la use en los ajustes del teléfono.',
    "If the camera was black, let Cotiza use it in the phone's settings.",
  ],
  unavailable: [
    'No pudimos abrir la cámara o las fotos. Revisa el permiso en los ajustes del teléfono.',
    "We could not open the camera or the photos. Check the permission in the phone's settings.",
  ],
} as const satisfies Texts;

export const picking = {
  title: ['Lista de despacho', 'Picking list'],
  progress: ['{{picked}} de {{total}} listos', '{{picked}} of {{total}} ready'],
  asked: ['pidió {{asked}}', 'asked for {{asked}}'],
  share: ['Compartir lista', 'Share list'],
} as const satisfies Texts;

export const record = {
  share: ['Compartir el resumen', 'Share the record'],
  copied: [
    'Texto copiado. Pégalo donde quieras.',
    'Text copied. Paste it anywhere.',
  ],
  notShared: ['No se pudo compartir', 'Could not share'],
  diagnosis: [
    'Diagnóstico (reparación no incluida)',
    'Diagnosis (repair not included)',
  ],
  diagnosis_service: [
    'Diagnóstico (trabajo no incluido)',
    'Diagnosis (work not included)',
  ],
  approved: ['Aprobado', 'Approved'],
  pending: ['Por aprobar, fuera del total', 'Pending, not in the total'],
  declined: [
    'Rechazado por el cliente, no se hizo',
    'Declined by the customer, not done',
  ],
} as const satisfies Texts;
