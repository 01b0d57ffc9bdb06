import type {Random} from './random';

export interface DemoStudent {
  studentNo: string;
  name: string;
  className: string;
  /** The balance after the last sale. Without it, the balance is whatever the sales leave. */
  balance?: number;
}

/** Students whose state is the same in every build, for samples and screenshots. */
export const DEMO_STUDENTS = {
  regular: {studentNo: '240117', name: 'Ahmad Fauzi', className: '8A', balance: 85_000},
  lowBalance: {studentNo: '250042', name: 'Siti Aminah', className: '7B', balance: 10_000},
  replacedCard: {studentNo: '230108', name: 'Rizki Ramadhan', className: '9A', balance: 42_000},
  inactive: {studentNo: '230131', name: 'Dewi Lestari', className: '9B', balance: 6000},
} satisfies Record<string, DemoStudent>;

const STUDENT_COUNT = 120;

const BOY_NAMES = {
  first: 'Abdul Bagus Dimas Fajar Farhan Hafiz Ilham Luthfi Muhammad Naufal Ridwan Yusuf Zaki',
  last: 'Akbar Firdaus Hakim Hidayat Kurniawan Maulana Mubarok Nugroho Pratama Saputra',
};
const GIRL_NAMES = {
  first: 'Aisyah Annisa Fatimah Fitri Hana Intan Khadijah Laila Nabila Nur Putri Salma Zahra',
  last: 'Amalia Azizah Hasanah Husna Jannah Maulida Rahmawati Safitri Salsabila Wulandari',
};

/** A student number starts with the year of admission. */
const CLASSES = [
  {className: '7A', year: 25, names: BOY_NAMES},
  {className: '7B', year: 25, names: GIRL_NAMES},
  {className: '8A', year: 24, names: BOY_NAMES},
  {className: '8B', year: 24, names: GIRL_NAMES},
  {className: '9A', year: 23, names: BOY_NAMES},
  {className: '9B', year: 23, names: GIRL_NAMES},
];

export function generateStudents(random: Random): DemoStudent[] {
  const students: DemoStudent[] = Object.values(DEMO_STUDENTS);
  while (students.length < STUDENT_COUNT) {
    const {className, year, names} = random.pickItem(CLASSES);
    const name = [names.first, names.last].map(list => random.pickItem(list.split(' '))).join(' ');
    if (students.every(student => student.name !== name)) {
      students.push({studentNo: `${year}0${200 + students.length}`, name, className});
    }
  }
  return students;
}
