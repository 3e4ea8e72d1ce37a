import {
  formatDop,
  LIMITS,
  POLICY,
  type FieldCode,
  type RefusalCode,
  type TypingProblem,
} from '@cotiza/domain';
import type { Pair } from '../bilingual';
import { editor } from './editor';
import { problem, visit } from './jobs';

const OUR_FAULT: Pair = [
  'Algo falló de nuestro lado. Inténtalo otra vez.',
  'Something failed on our side. Try again.',
];

export const failure: Record<RefusalCode | 'offline', Pair> = {
  offline: [
    'Sin conexión. Revisa tu señal e inténtalo otra vez.',
    'No connection. Check your signal and try again.',
  ],
  bad_request: OUR_FAULT,
  internal: OUR_FAULT,
  idempotency_mismatch: OUR_FAULT,
  unavailable: [
    'El servicio no responde. Inténtalo en un momento.',
    'The service is not answering. Try again shortly.',
  ],
  unauthorized: [
    'Tu sesión terminó. Entra otra vez.',
    'Your session has ended. Sign in again.',
  ],
  wrong_code: [
    'Código incorrecto o vencido. Intentos que quedan: {{attemptsLeft}}.',
    'Wrong or expired code. Attempts left: {{attemptsLeft}}.',
  ],
  insufficient_balance: [
    'Tu saldo no cubre la comisión.',
    'Your balance does not cover the commission.',
  ],
  not_found: [
    'No lo encontramos. Puede que ya no exista.',
    'We could not find it. It may no longer exist.',
  ],
  request_not_open: [
    'Esta solicitud ya no recibe cotizaciones.',
    'This request no longer takes quotes.',
  ],
  own_request: [
    'No puedes cotizar una solicitud hecha con tu propio teléfono.',
    'You cannot quote a request made with your own phone.',
  ],
  already_quoted: [
    'Ya tienes una cotización en esta solicitud. Si envías otra vez, estos precios la reemplazan.',
    'You already have a quote on this request. Send again to replace it with these prices.',
  ],
  version_conflict: [
    'Esta cotización cambió mientras la editabas. Si envías otra vez, estos precios la reemplazan.',
    'This quote changed while you were editing. Send again to replace it with these prices.',
  ],
  wrong_state: [
    'Ya no se puede: el estado cambió.',
    'That is no longer possible: the status has changed.',
  ],
  quote_expired: ['Esta cotización venció.', 'This quote has expired.'],
  visit_not_done: [
    'Primero anota lo que encontraste en la visita.',
    'Record what the visit found first.',
  ],
  too_many_extras: [
    `Ya hay ${LIMITS.pendingExtras} adicionales por aprobar. Espera la respuesta o retira uno.`,
    `${LIMITS.pendingExtras} extras are already pending. Wait for an answer or withdraw one.`,
  ],
  account_deleted: [
    `La cuenta de este número se está borrando. Podrás registrarlo otra vez a los ${POLICY.purgeAfterDays} días del pedido.`,
    `The account of this number is being deleted. It can sign up again ${POLICY.purgeAfterDays} days after the request.`,
  ],
  too_large: [
    'Es demasiado grande para enviarlo.',
    'That is too large to send.',
  ],
  invalid_input: ['Revisa los datos.', 'Check the details.'],
  business_required: [
    'Este número no tiene cuenta. La cuenta se crea al enviar tu primera cotización.',
    'This number has no account. An account is made when you send your first quote.',
  ],
  bad_photo: [
    'No pudimos leer esa foto. Prueba con otra.',
    'We could not read that photo. Try another.',
  ],
  resend_too_soon: [
    'Ya te enviamos un código. Podrás pedir otro en {{wait}}.',
    'We already sent a code. You can ask for another in {{wait}}.',
  ],
  too_many_attempts: [
    'Demasiados intentos. Vuelve a intentarlo en {{wait}}.',
    'Too many attempts. Try again in {{wait}}.',
  ],
  too_many_messages: [
    'Se pidieron muchos códigos. Vuelve a intentarlo en {{wait}}.',
    'Too many codes were asked for. Try again in {{wait}}.',
  ],
  rate_limited: [
    'Vas muy rápido. Vuelve a intentarlo en {{wait}}.',
    'Too many requests. Try again in {{wait}}.',
  ],
  sms_unavailable: [
    'No pudimos enviar el mensaje. Inténtalo en un minuto.',
    'We could not send the message. Try again in a minute.',
  ],
  payment_unavailable: [
    'El pago con tarjeta no responde. No se cobró nada.',
    'Card payments are not answering. Nothing was charged.',
  ],
};

export const fieldProblem: Record<FieldCode, Pair> = {
  required: ['Falta este dato.', 'This is required.'],
  invalid: ['Este dato no es válido.', 'This is not valid.'],
  too_small: ['Es muy poco.', 'That is too little.'],
  too_big: ['Pasa del máximo.', 'That is over the limit.'],
  too_many_decimals: [
    'Tiene demasiados decimales.',
    'It has too many decimals.',
  ],
  bad_characters: [
    'Tiene caracteres que no se pueden guardar.',
    'It has characters that cannot be saved.',
  ],
  duplicate: ['Está repetido.', 'It appears twice.'],
  phone_invalid: [
    'Escribe los 10 dígitos del teléfono.',
    'Type the 10 digits of the phone number.',
  ],
  phone_not_dominican: [
    'No es un número dominicano: debe empezar con 809, 829 u 849.',
    'Not a Dominican number: it must start with 809, 829 or 849.',
  ],
  outside_country: [
    'El punto debe estar en República Dominicana.',
    'The pin must be in the Dominican Republic.',
  ],
  unknown_referral_code: [
    'Ese código no existe. Corrígelo o déjalo en blanco.',
    'No such code. Correct it or leave it blank.',
  ],
  unknown_photo: ['Agrega la foto otra vez.', 'Add the photo again.'],
  unknown_item: [
    'Ese artículo no está en la solicitud.',
    'That item is not in the request.',
  ],
  missing_line: [
    'Faltan artículos por responder.',
    'Some items are unanswered.',
  ],
  price_required: ['Falta el precio.', 'The price is missing.'],
  priced_but_out_of_stock: [
    'Lo que no tienes no lleva precio.',
    'What is not in stock takes no price.',
  ],
  more_than_asked: [
    'Es más de lo que pide el cliente.',
    'That is more than the customer asks for.',
  ],
  nothing_priced: [
    'Ponle precio al menos a un artículo o a la mano de obra.',
    'Price at least one item or the labour.',
  ],
  diagnosis_needs_labour: [
    'Un diagnóstico necesita el precio de la mano de obra.',
    'A diagnosis needs a labour price.',
  ],
  labour_mismatch: [
    'Las tareas no suman la mano de obra.',
    'The tasks do not add up to the labour.',
  ],
  total_too_large: [
    `El total pasa del máximo de ${formatDop(LIMITS.maxAmountDop)}.`,
    `The total is over the limit of ${formatDop(LIMITS.maxAmountDop)}.`,
  ],
  work_only: [
    'Solo aplica a reparaciones y servicios.',
    'This is only for repairs and services.',
  ],
  not_offered: [
    'Esa opción no está disponible.',
    'That choice is not available.',
  ],
  fee_without_delivery: [
    'Solo se cobra entrega si la ofreces.',
    'A delivery fee needs delivery.',
  ],
  in_the_past: [
    'Un horario ya pasó. Quítalo o elige otro.',
    'A time has passed. Remove it or pick another.',
  ],
  ends_before_start: [
    'Debe terminar después de empezar.',
    'It must end after it starts.',
  ],
  window_too_long: [
    'El horario es demasiado largo.',
    'The window is too long.',
  ],
  above_charged: [
    'Es más de lo que se cobró.',
    'That is more than was charged.',
  ],
};

export const typingProblem: Record<TypingProblem, Pair> = {
  empty: ['Escribe un número.', 'Type a number.'],
  negative: ['No puede ser negativo.', 'It cannot be negative.'],
  zero: ['Debe ser mayor que cero.', 'It must be above zero.'],
  not_a_number: [
    'Escribe solo el número, como 1,250.50.',
    'Type only the number, such as 1,250.50.',
  ],
  bad_separators: [
    'Revisa las comas y los puntos.',
    'Check the commas and points.',
  ],
  too_many_decimals: [
    'Tiene demasiados decimales.',
    'It has too many decimals.',
  ],
  too_large: ['Pasa del máximo permitido.', 'That is over the limit.'],
  ambiguous: [
    'Ese punto se puede leer de dos formas. ¿Cuál es?',
    'That point can be read two ways. Which is it?',
  ],
};

export const fieldName = {
  lines: ['Artículos', 'Items'],
  addedItems: ['Piezas', 'Parts'],
  labourTasks: ['Mano de obra', 'Labour'],
  note: ['Nota', 'Note'],
  title: editor.extraTitle,
  visit: ['Visita', 'Visit'],
  estDays: ['Días de trabajo', 'Days of work'],
  warrantyDays: ['Garantía', 'Warranty'],
  deliveryFeeDop: ['Entrega', 'Delivery'],
  business: ['Tu negocio', 'Your business'],
  findings: visit.findingsField,
  text: problem.text,
  amountDop: ['Monto', 'Amount'],
} as const satisfies Record<string, Pair>;
