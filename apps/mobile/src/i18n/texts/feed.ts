import type { Texts } from '../bilingual';

export const feed = {
  title: ['Cerca de ti', 'Near you'],
  notifications: ['Notificaciones', 'Notifications'],
  changePlace: [
    'Cambiar de lugar. Ahora: {{place}}',
    'Change place. Now: {{place}}',
  ],
  filters: ['Filtros', 'Filters'],
  locating: ['Buscando tu ubicación…', 'Finding your location…'],
  deniedTitle: ['¿Dónde está tu negocio?', 'Where is your business?'],
  deniedText: [
    'No tenemos tu ubicación. Elige tu sector o ciudad para ver las solicitudes cercanas.',
    'We do not have your location. Choose your sector or town to see requests nearby.',
  ],
  abroadTitle: ['Estás fuera del país', 'You are outside the country'],
  abroadText: [
    'Cotiza funciona en República Dominicana.',
    'Cotiza works in the Dominican Republic.',
  ],
  showCapital: ['Ver Santo Domingo', 'See Santo Domingo'],
  choosePlace: ['Elegir sector o ciudad', 'Choose a sector or town'],
  emptyTitle: [
    'Todavía no hay solicitudes cerca de ti',
    'No requests near you yet',
  ],
  emptyText: [
    'Buscamos a {{radius}} km a la redonda.',
    'We looked within {{radius}} km.',
  ],
  widen: ['Ampliar a {{radius}} km', 'Widen to {{radius}} km'],
  clearFilters: ['Quitar filtros', 'Clear filters'],
  quotes_zero: ['Sin cotizaciones', 'No quotes'],
  quotes_one: ['{{count}} cotización', '{{count}} quote'],
  quotes_other: ['{{count}} cotizaciones', '{{count}} quotes'],
  wantsVisit: ['Pide visita', 'Visit requested'],
  drafted: ['Borrador', 'Draft'],
  quoted: ['Ya cotizaste', 'Quoted'],
} as const satisfies Texts;

export const filters = {
  title: ['Filtros', 'Filters'],
  fulfilment: ['Forma de entrega', 'Fulfilment'],
  radius: ['Distancia', 'Distance'],
  within: ['Hasta {{radius}} km', 'Within {{radius}} km'],
  nearer: ['Un kilómetro menos', 'One kilometre less'],
  farther: ['Un kilómetro más', 'One kilometre more'],
  noneMeansAll: [
    'Si no marcas nada, ves todo.',
    'With nothing ticked you see everything.',
  ],
  clear: ['Limpiar', 'Clear'],
  apply: ['Aplicar', 'Apply'],
} as const satisfies Texts;

export const places = {
  title: ['Sector o ciudad', 'Sector or town'],
  search: [
    'Buscar sector, ciudad o provincia',
    'Search a sector, town or province',
  ],
  useMyLocation: ['Usar mi ubicación', 'Use my location'],
  noLocation: [
    'No pudimos obtener tu ubicación en el país. Revisa el permiso o elige de la lista.',
    'We could not get your location in the country. Check the permission or pick from the list.',
  ],
  noMatch: [
    'No encontramos ese lugar. Prueba con el municipio o la provincia.',
    'No such place. Try the municipality or the province.',
  ],
  map: ['Mapa de {{place}}', 'Map of {{place}}'],
  zoomIn: ['Acercar', 'Zoom in'],
  zoomOut: ['Alejar', 'Zoom out'],
} as const satisfies Texts;

export const request = {
  title: ['Solicitud', 'Request'],
  deadline: ['para el {{day}}', 'by {{day}}'],
  engine: ['Motor {{engine}}', '{{engine}} engine'],
  area: ['Zona aproximada', 'Approximate area'],
  addressLater: [
    'Verás la dirección exacta si el cliente acepta tu cotización.',
    'You will see the exact address if the customer accepts your quote.',
  ],
  quote: ['Cotizar', 'Quote'],
  resume: ['Seguir cotizando', 'Continue quoting'],
  seeMyQuote: ['Ver mi cotización', 'See my quote'],
  awarded: [
    'El cliente ya eligió una cotización.',
    'The customer has already chosen a quote.',
  ],
  cancelled: [
    'El cliente canceló esta solicitud.',
    'The customer cancelled this request.',
  ],
  closed: ['Esta solicitud ya cerró.', 'This request has closed.'],
} as const satisfies Texts;
