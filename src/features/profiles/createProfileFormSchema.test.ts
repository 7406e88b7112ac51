import { createProfileFormSchema } from './createProfileFormSchema';

describe('createProfileFormSchema', () => {
  const schema = createProfileFormSchema([{ id: 'mum', name: 'Mum', hue: 'pink', createdAt: 0 }]);

  it.each([
    { description: 'is blank', name: '   ', message: 'Enter a name' },
    { description: 'differs from another only in case', name: ' mum ', message: 'Another profile' },
    { description: 'has 121 characters', name: 'a'.repeat(121), message: '120 characters' },
  ])('rejects a name that $description', ({ name, message }) => {
    expect(schema.safeParse({ name, hue: 'blue' }).error?.issues[0]?.message).toMatch(message);
  });
});
