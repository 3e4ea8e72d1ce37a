type SectorRow = readonly [name: string, lat: number, lng: number];

/** Approximate centres of the main sectors of the two large cities. */
// prettier-ignore
export const SECTORS: Record<string, readonly SectorRow[]> = {
  'Santo Domingo': [
    ['Piantini', 18.471, -69.938], ['Naco', 18.476, -69.927], ['Bella Vista', 18.454, -69.943],
    ['Los Prados', 18.476, -69.956], ['Evaristo Morales', 18.465, -69.945], ['Gascue', 18.468, -69.904],
    ['Zona Colonial', 18.473, -69.885], ['Zona Universitaria', 18.46, -69.917], ['La Julia', 18.461, -69.93],
    ['El Millón', 18.46, -69.958], ['Mirador Sur', 18.444, -69.957], ['Los Restauradores', 18.458, -69.967],
    ['Arroyo Hondo', 18.497, -69.946], ['Los Ríos', 18.498, -69.967], ['Los Peralejos', 18.506, -69.993],
    ['Cristo Rey', 18.5, -69.926], ['Ensanche La Fe', 18.488, -69.923], ['Villa Juana', 18.487, -69.907],
    ['Villa Consuelo', 18.484, -69.898], ['Villas Agrícolas', 18.498, -69.911], ['Ensanche Luperón', 18.5, -69.899],
    ['María Auxiliadora', 18.496, -69.887], ['Mata Hambre', 18.451, -69.929], ['Costa Verde', 18.424, -69.993],
  ],
  'Santo Domingo Este': [
    ['Ensanche Ozama', 18.487, -69.868], ['Alma Rosa', 18.492, -69.855], ['Los Mina', 18.502, -69.865],
    ['Villa Duarte', 18.48, -69.875], ['Los Mameyes', 18.472, -69.862], ['Isabelita', 18.473, -69.841],
    ['Mendoza', 18.497, -69.828], ['Hainamosa', 18.519, -69.824], ['Cancino', 18.517, -69.849],
    ['Los Tres Brazos', 18.516, -69.88], ['San Isidro', 18.527, -69.772], ['Los Frailes', 18.47, -69.806],
  ],
  'Santo Domingo Norte': [
    ['Villa Mella', 18.55, -69.902], ['Sabana Perdida', 18.544, -69.863], ['Los Guaricanos', 18.536, -69.936],
  ],
  'Santo Domingo Oeste': [
    ['Herrera', 18.463, -69.978], ['Las Caobas', 18.472, -69.993], ['Manoguayabo', 18.483, -70.004],
    ['El Café', 18.438, -70.001], ['Los Alcarrizos', 18.521, -70.024], ['Pantoja', 18.525, -70.002],
  ],
  Santiago: [
    ['Los Jardines', 19.465, -70.691], ['Cerros de Gurabo', 19.47, -70.677], ['Gurabo', 19.482, -70.662],
    ['La Trinitaria', 19.453, -70.685], ['Villa Olga', 19.455, -70.675], ['Bella Vista', 19.443, -70.711],
    ['Pueblo Nuevo', 19.464, -70.707], ['Los Ciruelitos', 19.481, -70.707], ['Ensanche Libertad', 19.486, -70.724],
    ['Cienfuegos', 19.484, -70.743], ['La Otra Banda', 19.457, -70.722], ['La Herradura', 19.445, -70.74],
    ['Nibaje', 19.442, -70.694], ['Pekín', 19.424, -70.688], ['Hato Mayor', 19.435, -70.664],
    ['Pontezuela', 19.462, -70.655], ['Canabacoa', 19.416, -70.652],
  ],
};
