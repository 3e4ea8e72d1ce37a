import {
  POLICY,
  type ClosedReason,
  type EventType,
  type QuoteState,
  type QuoteTab,
} from '@cotiza/domain';
import type { Pair, Texts } from '../bilingual';

export const quoteState: Record<QuoteState, Pair> = {
  sent: ['Enviada', 'Sent'],
  accepted: ['Aceptada', 'Accepted'],
  disputed: ['En revisión', 'Disputed'],
  completed: ['Completada', 'Completed'],
  confirmed: ['Confirmada', 'Confirmed'],
  lost: ['Perdida', 'Lost'],
  expired: ['Vencida', 'Expired'],
  withdrawn: ['Retirada', 'Withdrawn'],
};

export const quoteTab: Record<QuoteTab, Pair> = {
  sent: ['Enviadas', 'Sent'],
  accepted: ['Aceptadas', 'Accepted'],
  completed: ['Completadas', 'Completed'],
  closed: ['Cerradas', 'Closed'],
};

export const closedReason: Record<ClosedReason, Pair> = {
  other_quote_accepted: [
    'El cliente eligió otra cotización',
    'The customer chose another quote',
  ],
  request_cancelled: ['El cliente canceló', 'The customer cancelled'],
  voided: ['Anulada por Cotiza', 'Voided by Cotiza'],
  expired: ['Venció sin respuesta', 'Expired with no answer'],
  withdrawn: ['La retiraste', 'You withdrew it'],
};

export const event: Record<EventType, Pair> = {
  quote_sent: ['Cotización enviada', 'Quote sent'],
  quote_edited: ['Cotización editada', 'Quote edited'],
  quote_withdrawn: ['Cotización retirada', 'Quote withdrawn'],
  quote_accepted: [
    'El cliente aceptó tu cotización',
    'The customer accepted your quote',
  ],
  quote_lost: closedReason.other_quote_accepted,
  quote_expired: ['La cotización venció', 'The quote expired'],
  quote_cancelled: closedReason.request_cancelled,
  quote_completed: ['Trabajo completado', 'Job completed'],
  quote_confirmed: [
    'El cliente confirmó el trabajo',
    'The customer confirmed the job',
  ],
  quote_auto_confirmed: [
    `Se confirmó solo a los ${POLICY.autoConfirmDays} días`,
    `Confirmed by itself after ${POLICY.autoConfirmDays} days`,
  ],
  quote_disputed: ['Problema reportado', 'Problem reported'],
  quote_resumed: [
    'Reporte resuelto: el trabajo sigue',
    'Report resolved: the job goes on',
  ],
  quote_voided: closedReason.voided,
  visit_scheduled: ['Visita programada', 'Visit scheduled'],
  visit_rescheduled: ['Visita reprogramada', 'Visit rescheduled'],
  visit_done: ['Visita realizada', 'Visit done'],
  visit_no_show: ['El cliente no se presentó', 'The customer did not show'],
  visit_cancelled: ['Visita cancelada', 'Visit cancelled'],
  extra_proposed: ['Adicional propuesto', 'Extra proposed'],
  extra_approved: [
    'El cliente aprobó un adicional',
    'The customer approved an extra',
  ],
  extra_declined: [
    'El cliente rechazó un adicional',
    'The customer declined an extra',
  ],
  extra_withdrawn: ['Adicional retirado', 'Extra withdrawn'],
  extra_expired: ['Un adicional venció', 'An extra expired'],
  request_cancelled: ['Solicitud cancelada', 'Request cancelled'],
  request_closed: ['Solicitud cerrada', 'Request closed'],
};

export const myQuotes = {
  title: ['Mis cotizaciones', 'My quotes'],
  drafts: ['Borradores en este teléfono', 'Drafts on this phone'],
  draftKind: {
    quote: ['Sin enviar', 'Not sent'],
    edit: ['Cambios sin enviar', 'Changes not sent'],
    extra: ['Adicional sin enviar', 'Extra not sent'],
  },
  draftUnconfirmed: [
    'Envío sin confirmar: ábrelo para comprobar',
    'Send not confirmed: open it to check',
  ],
  discardDraft: [
    'Descartar borrador de {{title}}',
    'Discard the draft for {{title}}',
  ],
  discardTitle: ['¿Descartar el borrador?', 'Discard the draft?'],
  discardText: [
    'Se borra lo que escribiste y no enviaste.',
    'What you typed and did not send is deleted.',
  ],
  discard: ['Descartar', 'Discard'],
  validUntil: ['Válida hasta el {{day}}', 'Valid until {{day}}'],
  underWay: ['En curso', 'Under way'],
  news: ['Novedad', 'New'],
  unread: ['{{count}} sin leer', '{{count}} unread'],
  overdueVisits: ['Visitas por anotar', 'Visits to record'],
  visitsOn: ['Visitas · {{day}}', 'Visits · {{day}}'],
  until: ['a {{hour}}', 'to {{hour}}'],
  moreVisits_one: ['Ver {{count}} visita más', 'See {{count}} more visit'],
  moreVisits_other: ['Ver {{count}} visitas más', 'See {{count}} more visits'],
  empty: {
    sent: [
      'No tienes cotizaciones esperando respuesta',
      'No quotes are waiting for an answer',
    ],
    accepted: ['No tienes trabajos en curso', 'You have no jobs under way'],
    completed: [
      'Todavía no has completado trabajos',
      'You have not completed a job yet',
    ],
    closed: ['No tienes cotizaciones cerradas', 'You have no closed quotes'],
  },
} as const satisfies Texts;

export const quote = {
  title: ['Cotización', 'Quote'],
  commissionIfAccepted: ['Comisión si acepta', 'Commission if accepted'],
  commissionCharged: ['Comisión cobrada', 'Commission charged'],
  history: ['Historial', 'History'],
  call: ['Llamar a {{name}}', 'Call {{name}}'],
  message: ['Escribir a {{name}}', 'Message {{name}}'],
  withdraw: ['Retirar', 'Withdraw'],
  withdrawTitle: ['¿Retirar la cotización?', 'Withdraw the quote?'],
  withdrawText: [
    'El cliente ya no podrá aceptarla. Puedes cotizar otra vez mientras la solicitud siga abierta.',
    'The customer can no longer accept it. You can quote again while the request is open.',
  ],
  again: ['Cotizar otra vez', 'Quote again'],
} as const satisfies Texts;

export const line = {
  notInStock: ['No disponible', 'Not in stock'],
  short: ['Tengo {{offered}} de {{asked}}', 'I have {{offered}} of {{asked}}'],
  substitute: ['Otra marca', 'Substitute'],
  labour: ['Mano de obra', 'Labour'],
  visit: ['Visita', 'Visit'],
  diagnosis: ['Diagnóstico', 'Diagnosis'],
  repairNotIncluded: ['Reparación no incluida', 'Repair not included'],
  repairNotIncluded_service: ['Solo el diagnóstico', 'Diagnosis only'],
} as const satisfies Texts;

export const alerts = {
  newRequest: ['Nueva solicitud cerca de ti', 'New request near you'],
  tapToOpen: ['Toca para verla', 'Tap to open it'],
} as const satisfies Texts;
