import type {ServiceContext} from '../../src/services/serviceContext';
import {createTestStudent} from './factories';

export async function seedTwoClasses(context: ServiceContext): Promise<void> {
  await createTestStudent(context, {name: 'Ahmad Fauzi', className: '8A'});
  await createTestStudent(context, {name: 'Budi Santoso', className: '8A'});
  await createTestStudent(context, {name: 'Dewi Lestari', className: '8A', active: false});
  await createTestStudent(context, {name: 'Siti Aminah', className: '7B'});
}
