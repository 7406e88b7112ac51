import { render, screen } from '@testing-library/react-native';

import { PressableScale } from './PressableScale';
import { tapElement } from '../../../test/tapElement';

let pressedNames: string[];

function tapControl(name: string, touch?: Parameters<typeof tapElement>[1]): void {
  tapElement(screen.getByRole('button', { name }), touch);
}

beforeEach(() => {
  jest.useFakeTimers();
  pressedNames = [];
  render(
    <>
      {['next', 'save', 'increase'].map(name => (
        <PressableScale
          key={name}
          aria-label={name}
          isRepeatable={name === 'increase'}
          onPress={() => pressedNames.push(name)}
        >
          {null}
        </PressableScale>
      ))}
    </>,
  );
});

afterEach(() => jest.useRealTimers());

describe('a second tap', () => {
  it.each(['next', 'save', 'increase'])(
    'on "%s" is ignored after 150 ms at the same point',
    name => {
      tapControl('next');
      tapControl(name, { delayMs: 150 });

      expect(pressedNames).toEqual(['next']);
    },
  );

  it.each([{ delayMs: 500 }, { delayMs: 150, pageX: 50 }])('is accepted with %j', touch => {
    tapControl('next');
    tapControl('save', touch);

    expect(pressedNames).toEqual(['next', 'save']);
  });

  it('is accepted on the same repeatable control', () => {
    tapControl('increase');
    tapControl('increase', { delayMs: 80 });

    expect(pressedNames).toEqual(['increase', 'increase']);
  });
});
