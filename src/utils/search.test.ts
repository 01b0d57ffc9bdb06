import {
  createProductIndex,
  createStudentIndex,
  filterProducts,
  filterStudents,
  sortByName,
  sortClassNames,
} from './search';

const getNames = items => items.map(item => item.name);

describe('filterProducts', () => {
  const index = createProductIndex([
    {name: 'Jus 100% <Jeruk> & Es', barcode: null},
    {name: 'Kopi Café', barcode: '0042563008123'},
    {name: "Kue Ma'ruf", barcode: 'KUE_01'},
  ]);

  it.each([
    ['  ', ['Jus 100% <Jeruk> & Es', 'Kopi Café', "Kue Ma'ruf"]],
    ['CAFE', ['Kopi Café']],
    ['kópi', ['Kopi Café']],
    ['cafe  kopi', ['Kopi Café']],
    ['042563008123', ['Kopi Café']],
    ['%', ['Jus 100% <Jeruk> & Es']],
    ['_', ["Kue Ma'ruf"]],
    ["'", ["Kue Ma'ruf"]],
    ['ma’ruf', ["Kue Ma'ruf"]],
    ['.*', []],
    ['null', []],
  ])('matches %j', (query, expected) => {
    expect(getNames(filterProducts(index, query))).toEqual(expected);
  });
});

describe('filterStudents', () => {
  const index = createStudentIndex([
    {name: 'Ahmad Fauzi', studentNo: '00117', className: '7A'},
    {name: 'Ahmad Zaki', studentNo: '00118', className: '17A'},
    {name: 'Hasan', studentNo: '00200', className: '7a'},
    {name: 'Siti', studentNo: '00300', className: null},
  ]);

  it.each([
    [{query: 'ahmad', className: null}, ['Ahmad Fauzi', 'Ahmad Zaki']],
    [{query: '003', className: null}, ['Siti']],
    [{query: '', className: '7A'}, ['Ahmad Fauzi', 'Hasan']],
    [{query: 'ahmad', className: '7A'}, ['Ahmad Fauzi']],
  ])('matches %j', (filter, expected) => {
    expect(getNames(filterStudents(index, filter))).toEqual(expected);
  });
});

it('sorts names without regard to case or accents, and numbers by value', () => {
  const items = ['Zaitun', 'Éclair', 'donat', 'Air 1500 ml', 'Air 600 ml'].map(name => ({name}));

  expect(getNames(sortByName(items))).toEqual([
    'Air 600 ml',
    'Air 1500 ml',
    'donat',
    'Éclair',
    'Zaitun',
  ]);
});

it.each([[['7A', '7B', '10A', 'Tahfiz']], [['VII A', 'VIII A', 'IX A', 'X IPA', 'XII IPS']]])(
  'sorts the classes %j by grade',
  expected => {
    expect(sortClassNames([...expected].reverse())).toEqual(expected);
  },
);
