import { z } from 'zod';

import { nameSchema } from '../records/fieldSchemas';

const AMOUNT = String.raw`\d[\d./]*(%| (mcg|mg|g|mL|IU|units)(/(\d+ )?(mL|hours?))?)`;

/** One amount for each ingredient, in their order: `875/125 mg`, or `70 mg + 140 mcg`. */
const strengthSchema = z.string().regex(new RegExp(`^${AMOUNT}( \\+ ${AMOUNT})*$`));

/** Every brand of a product comes in its form and in each of its strengths. */
const productSchema = z.strictObject({
  form: z.enum([
    'tablet',
    'capsule',
    'liquid',
    'insulinPen',
    'pen',
    'injection',
    'inhaler',
    'drops',
    'cream',
    'patch',
    'sachet',
    'spray',
    'suppository',
    'other',
  ]),
  /** The suffix that follows the ingredient's name for a modified-release product. */
  release: z.enum(['CD', 'CR', 'ER', 'LA', 'MR', 'SR', 'XL', 'XR']).optional(),
  strengths: z.array(strengthSchema),
  brands: z.array(nameSchema),
});

const ingredientSchema = z.strictObject({
  /** The current Australian name. A combination joins its ingredients with ` + `. */
  ingredient: nameSchema.regex(/^[a-z]/),
  /** Former spellings and common names, which are searched but never filled in. */
  otherNames: z.array(nameSchema).min(1).optional(),
  products: z.array(productSchema).min(1),
});

/** The format of `catalog.json`. */
export const catalogSchema = z.array(ingredientSchema);

export type CatalogProduct = z.infer<typeof productSchema>;
export type CatalogIngredient = z.infer<typeof ingredientSchema>;
