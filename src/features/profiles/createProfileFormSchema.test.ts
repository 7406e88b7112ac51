import { createProfileFormSchema } from './createProfileFormSchema';
import { createProfile } from '../../../test/factories';

describe('createProfileFormSchema', () => {
  const schema = createProfileFormSchema([createProfile({ id: 'mum', name: 'Mum' })]);

  it.each([
    { description: 'is blank', name: '   ', message: 'Enter a name' },
    { description: 'differs from another only in case', name: ' mum ', message: 'Another profile' },
    { description: 'has 121 characters', name: 'a'.repeat(121), message: '120 characters' },
  ])('rejects a name that $description', ({ name, message }) => {
    expect(schema.safeParse({ name, hue: 'blue' }).error?.issues[0]?.message).toMatch(message);
  });
});
