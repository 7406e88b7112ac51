import { AVATAR_SHAPES, type Medication } from './medication';
import { HUES } from '../records/fieldSchemas';

type Avatar = Medication['avatar'];

function findLeastUsed<Option>(options: readonly Option[], usedOptions: readonly Option[]): Option {
  const countUses = (option: Option) => usedOptions.filter(used => used === option).length;
  return options.reduce((best, option) => (countUses(option) < countUses(best) ? option : best));
}

/** Returns the shape and hue that `existingAvatars` use least, so that cards are easy to tell apart. */
export function chooseAvatar(existingAvatars: readonly Avatar[]): Avatar {
  const usedShapes = existingAvatars.map(avatar => avatar.shape);
  const usedHues = existingAvatars.map(avatar => avatar.hue);
  return { shape: findLeastUsed(AVATAR_SHAPES, usedShapes), hue: findLeastUsed(HUES, usedHues) };
}
