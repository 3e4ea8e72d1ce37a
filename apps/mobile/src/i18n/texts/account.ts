import type { Badge } from '@cotiza/domain';
import type { Pair, Texts } from '../bilingual';

export const badge: Record<Badge, Pair> = {
  punctual: ['Puntual', 'Punctual'],
  fair_price: ['Precio justo', 'Fair price'],
  quality_work: ['Trabajo de calidad', 'Quality work'],
  verified: ['Verificado', 'Verified'],
};

export const account = {
  ratings_zero: ['Todavía sin calificaciones', 'No ratings yet'],
  ratings_one: [
    '{{average}} · {{count}} calificación',
    '{{average}} · {{count}} rating',
  ],
  ratings_other: [
    '{{average}} · {{count}} calificaciones',
    '{{average}} · {{count}} ratings',
  ],
  reviews: ['Reseñas', 'Reviews'],
  noReviews: [
    'Los clientes te califican cuando completas un trabajo.',
    'Customers rate you when you complete a job.',
  ],
  business: ['Datos del negocio', 'Business details'],
  saved: ['Cambios guardados', 'Changes saved'],
  unsavedTitle: ['¿Salir sin guardar?', 'Leave without saving?'],
  unsavedText: [
    'Se pierden los cambios que hiciste.',
    'The changes that you made are lost.',
  ],
  reports: ['Mis reportes', 'My reports'],
  noReports: ['No has reportado problemas', 'You have reported no problems'],
  noReportsText: [
    'Si algo sale mal, repórtalo desde la cotización aceptada.',
    'If something goes wrong, report it from the accepted quote.',
  ],
  language: ['Idioma', 'Language'],
  demo: [
    'Esto es una demostración: no se envían SMS ni se cobran tarjetas.',
    'This is a demo: no SMS is sent and no card is charged.',
  ],
  signOut: ['Cerrar sesión', 'Sign out'],
  signOutTitle: ['¿Cerrar sesión?', 'Sign out?'],
  signOutText: [
    'Se borran de este teléfono tus datos y todo lo que no hayas enviado, borradores incluidos. Tu cuenta y tu saldo no cambian.',
    'Your data and all that you have not sent, drafts included, are deleted from this phone. Your account and balance do not change.',
  ],
} as const satisfies Texts;

export const alertSettings = {
  title: ['Avisos', 'Alerts'],
  banners: ['Mostrar avisos en pantalla', 'Show alerts on screen'],
  bannersOff: [
    'Si los apagas, verás un número sobre Cotizaciones.',
    'With them off, you will see a count on Quotes.',
  ],
  newRequests: ['Avisarme de solicitudes nuevas', 'Tell me of new requests'],
  newRequestsDetail: [
    'De tus especialidades, cerca de tu negocio.',
    'In your specialties, near your business.',
  ],
  closedApp: [
    'Los avisos llegan con la app abierta. Al abrirla verás lo que pasó mientras estuvo cerrada.',
    'Alerts arrive while the app is open. When you open it you will see what happened while it was closed.',
  ],
} as const satisfies Texts;

export const notices = {
  empty: ['No hay novedades', 'No news'],
  emptyText: [
    'Aquí verás lo que los clientes hagan con tus cotizaciones.',
    'What customers do with your quotes will show here.',
  ],
  newRequests_one: [
    '{{count}} solicitud nueva cerca de ti',
    '{{count}} new request near you',
  ],
  newRequests_other: [
    '{{count}} solicitudes nuevas cerca de ti',
    '{{count}} new requests near you',
  ],
  unread: ['Nuevo', 'New'],
} as const satisfies Texts;

export const referrals = {
  title: ['Referidos', 'Referrals'],
  code: ['Tu código', 'Your code'],
  offer: [
    'Ganas {{credit}} de saldo cuando a tu invitado le aceptan su primera cotización.',
    "You earn {{credit}} of balance when your invitee's first quote is accepted.",
  ],
  share: ['Compartir código', 'Share code'],
  empty: ['Nadie ha usado tu código todavía', 'Nobody has used your code yet'],
  signed_up: ['Se registró', 'Signed up'],
  qualified: ['Ganaste {{credit}}', 'You earned {{credit}}'],
} as const satisfies Texts;

export const deletion = {
  title: ['Borrar mi cuenta', 'Delete my account'],
  text: [
    'Tu cuenta se desactiva enseguida. El {{day}} borramos tu nombre, teléfono, ubicación, notas y fotos. Los movimientos de dinero se guardan sin tus datos.',
    'Your account is disabled at once. On {{day}} we erase your name, phone, location, notes and photos. Transactions are kept without your details.',
  ],
  sent_one: [
    'Se retira {{count}} cotización enviada.',
    '{{count}} sent quote is withdrawn.',
  ],
  sent_other: [
    'Se retiran {{count}} cotizaciones enviadas.',
    '{{count}} sent quotes are withdrawn.',
  ],
  jobs_one: [
    'Tienes {{count}} trabajo sin cerrar. Ya no podrás verlo ni llamar al cliente desde aquí.',
    'You have {{count}} open job. You will no longer see it or call its customer from here.',
  ],
  jobs_other: [
    'Tienes {{count}} trabajos sin cerrar. Ya no podrás verlos ni llamar a los clientes desde aquí.',
    'You have {{count}} open jobs. You will no longer see them or call their customers from here.',
  ],
  money: [
    'Ya no podrás usar este saldo. Queda anotado para que Cotiza lo revise.',
    'You will no longer be able to use this balance. It is listed for Cotiza to review.',
  ],
  confirmTitle: ['¿Borrar la cuenta?', 'Delete the account?'],
  confirmText: ['No se puede deshacer.', 'This cannot be undone.'],
  confirm: ['Borrar', 'Delete'],
  done: ['Tu cuenta se desactivó', 'Your account is disabled'],
} as const satisfies Texts;
