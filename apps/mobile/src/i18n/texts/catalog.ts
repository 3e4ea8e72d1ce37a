import type {
  Fulfilment,
  PartCondition,
  RequestKind,
  Specialty,
} from '@cotiza/domain';
import type { Pair } from '../bilingual';

export const kind: Record<RequestKind, Pair> = {
  materials: ['Materiales', 'Materials'],
  service: ['Servicio', 'Service'],
  parts: ['Repuestos', 'Parts'],
  repair: ['Reparación', 'Repair'],
};

export const category: Record<RequestKind, Pair> = {
  materials: ['Ferretería', 'Hardware store'],
  service: ['Contratista', 'Contractor'],
  parts: ['Repuestos', 'Parts store'],
  repair: ['Taller', 'Repair shop'],
};

export const fulfilment: Record<Fulfilment, Pair> = {
  delivery: ['Entrega', 'Delivery'],
  pickup: ['Recoger', 'Pickup'],
  onsite: ['En el lugar', 'On-site'],
};

export const condition: Record<PartCondition, Pair> = {
  original: ['Original', 'Original'],
  aftermarket: ['De reemplazo', 'Aftermarket'],
  used: ['Usada', 'Used'],
};

export const specialty: Record<Specialty, Pair> = {
  construction: ['Construcción', 'Building materials'],
  plumbing_supplies: ['Tubería y baños', 'Plumbing supplies'],
  electrical_supplies: ['Material eléctrico', 'Electrical supplies'],
  paint_supplies: ['Pinturas', 'Paints'],
  lumber: ['Madera y techos', 'Lumber and roofing'],
  tools: ['Herramientas', 'Tools'],
  plumbing: ['Plomería', 'Plumbing'],
  electrical: ['Electricidad', 'Electrical work'],
  painting: ['Trabajos de pintura', 'Painting'],
  masonry: ['Albañilería', 'Masonry'],
  carpentry: ['Ebanistería', 'Carpentry'],
  air_conditioning: ['Aire acondicionado', 'Air conditioning'],
  car_parts: ['Piezas de carro', 'Car parts'],
  motorcycle_parts: ['Piezas de motor', 'Motorcycle parts'],
  tyres_batteries: ['Gomas y baterías', 'Tyres and batteries'],
  mechanics: ['Mecánica general', 'General mechanics'],
  brakes_suspension: ['Frenos y suspensión', 'Brakes and suspension'],
  auto_electrical: ['Electricidad de carro', 'Auto electrics'],
  auto_ac: ['Aire de carro', 'Car air conditioning'],
  bodywork: ['Desabolladura', 'Bodywork'],
  motorcycle_repair: ['Taller de motores', 'Motorcycle repair'],
};
