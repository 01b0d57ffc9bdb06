export interface DemoProduct {
  name: string;
  price: number;
  /** The stock after the last sale. */
  stock: number;
  /** The relative frequency in sales. */
  weight: number;
  /** A Fluent Emoji name and the tint behind it. */
  photo: {emoji: string; tint: string} | null;
  barcode: string | null;
}

const YELLOW = '#FEF3C7';
const ORANGE = '#FFEDD5';
const PINK = '#FCE7F3';
const BLUE = '#E0F2FE';
const PURPLE = '#F3E8FF';
const RED = '#FEE2E2';
const GREEN = '#DCFCE7';

type Row = [
  name: string,
  price: number,
  stock: number,
  weight: number,
  photo: [emoji: string, tint: string] | null,
  barcode?: string,
];

const ROWS: Row[] = [
  ['Teh Botol', 4000, 48, 30, ['beverage-box', YELLOW], '8990000000013'],
  ['Nasi Kuning', 6000, 22, 26, ['curry-rice', ORANGE]],
  ['Cilok', 3000, 35, 23, ['oden', PINK]],
  ['Es Teh', 2500, 60, 20, ['cup-with-straw', BLUE]],
  ['Donat', 2000, 4, 18, ['doughnut', PURPLE]],
  ['Bakso', 8000, 18, 16, ['steaming-bowl', RED]],
  ['Bakwan', 1000, 40, 14, null],
  ['Roti Manis', 3000, 26, 12, ['bread', YELLOW], '8990000000020'],
  ['Susu Kotak', 5000, 0, 11, ['glass-of-milk', BLUE], '8990000000037'],
  ['Nasi Ayam Geprek', 12_000, 15, 9, ['poultry-leg', ORANGE]],
  ['Wafer Cokelat', 2000, 64, 9, ['chocolate-bar', PURPLE], '8990000000044'],
  ['Mi Goreng Telur', 8000, 20, 8, ['spaghetti', GREEN]],
  ['Air Mineral 600 ml', 3500, 72, 8, ['droplet', BLUE], '8990000000051'],
  ['Risol', 2000, 28, 7, ['burrito', GREEN]],
  ['Tempe Mendoan', 1000, 45, 7, ['flatbread', ORANGE]],
  ['Cireng', 1000, 32, 6, ['dumpling', RED]],
  ['Teh Gelas', 1000, 96, 6, ['teacup-without-handle', GREEN], '8990000000068'],
  ['Sosis', 1500, 3, 5, ['hot-dog', YELLOW], '8990000000075'],
  ['Air Mineral Gelas', 500, 144, 5, null, '8990000000082'],
  ['Pisang', 1500, 24, 4, ['banana', GREEN]],
  ['Es Krim', 3000, 19, 4, ['ice-cream', PINK], '8990000000099'],
  ['Permen', 500, 120, 3, ['candy', PURPLE]],
  ['Sampo Sachet', 1000, 84, 3, ['lotion-bottle', PINK], '8990000000105'],
  ['Deterjen Sachet', 1500, 57, 3, ['bubbles', BLUE], '8990000000112'],
  ['Pulpen', 2500, 36, 2, ['pen', YELLOW], '8990000000129'],
  ['Buku Tulis', 4000, 41, 2, ['notebook', PURPLE], '8990000000136'],
  ['Sabun Mandi', 4500, 2, 2, ['soap', BLUE], '8990000000143'],
  ['Sikat Gigi', 5000, 17, 1, null, '8990000000150'],
  ['Kitab Safinatun Najah', 8000, 12, 1, ['green-book', ORANGE]],
  ['Sandal Jepit', 13_000, 14, 1, ['thong-sandal', RED], '8990000000167'],
];

export const DEMO_PRODUCTS: DemoProduct[] = ROWS.map(
  ([name, price, stock, weight, photo, barcode = null]) => ({
    name,
    price,
    stock,
    weight,
    photo: photo && {emoji: photo[0], tint: photo[1]},
    barcode,
  }),
);
