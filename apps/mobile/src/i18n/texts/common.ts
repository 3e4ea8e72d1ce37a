import type { Texts } from '../bilingual';

export const common = {
  back: ['Volver', 'Back'],
  close: ['Cerrar', 'Close'],
  cancel: ['Cancelar', 'Cancel'],
  save: ['Guardar', 'Save'],
  edit: ['Editar', 'Edit'],
  add: ['Agregar', 'Add'],
  remove: ['Quitar', 'Remove'],
  retry: ['Reintentar', 'Retry'],
  loading: ['Cargando…', 'Loading…'],
  slowSignal: ['Señal lenta…', 'Slow signal…'],
  stillLoading: [
    'La señal está lenta. Seguimos intentando.',
    'The signal is slow. Still trying.',
  ],
  loadFailed: ['No se pudo cargar', 'Could not load'],
  offline: [
    'Sin conexión. Ves lo último que se guardó.',
    'Offline. You are seeing what was last saved.',
  ],
  total: ['Total', 'Total'],
  taxIncluded: ['ITBIS incluido', 'ITBIS included'],
  partial: ['Parcial', 'Partial'],
  rounding: ['Redondeo', 'Rounding'],
  photo: ['Foto {{number}}', 'Photo {{number}}'],
  days_one: ['{{count}} día', '{{count}} day'],
  days_other: ['{{count}} días', '{{count}} days'],
  items_one: ['{{count}} artículo', '{{count}} item'],
  items_other: ['{{count}} artículos', '{{count}} items'],
} as const satisfies Texts;

export const tabs = {
  NearbyRequests: ['Solicitudes', 'Requests'],
  MyQuotes: ['Cotizaciones', 'Quotes'],
  Wallet: ['Billetera', 'Wallet'],
  Account: ['Perfil', 'Profile'],
  unread: ['{{tab}}, {{count}} sin leer', '{{tab}}, {{count}} unread'],
} as const satisfies Texts;

export const time = {
  justNow: ['hace un momento', 'just now'],
  minutesAgo: ['hace {{count}} min', '{{count}} min ago'],
  hoursAgo: ['hace {{count}} h', '{{count}} h ago'],
  daysAgo_one: ['hace {{count}} día', '{{count}} day ago'],
  daysAgo_other: ['hace {{count}} días', '{{count}} days ago'],
  yesterday: ['Ayer', 'Yesterday'],
  today: ['Hoy', 'Today'],
  tomorrow: ['Mañana', 'Tomorrow'],
  // These are date-fns patterns.
  shortDay: ['d MMM', 'MMM d'],
  weekday: ['EEE d MMM', 'EEE, MMM d'],
  longDay: ["EEEE d 'de' MMMM", 'EEEE, MMMM d'],
  fullDate: ["d 'de' MMMM 'de' yyyy", 'MMMM d, yyyy'],
} as const satisfies Texts;
