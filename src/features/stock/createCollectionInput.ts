import { z } from 'zod';

import type { Medication } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { formatSupply } from '../../shared/format/formatQuantity';
import {
  allowContainers,
  createSupplyInput,
  getMinSupplyQuantity,
  positiveQuantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** The checks of a pickup, up to `owedQuantity`, which may itself be less than one container. */
export function createCollectionInput(medication: Medication, owedQuantity: Quantity) {
  const createInput =
    owedQuantity < getMinSupplyQuantity(medication) ? allowContainers : createSupplyInput;
  const message = i18n.t('medicationDetail:owing.collectedTooMuch', {
    quantity: formatSupply(owedQuantity, medication),
  });
  return createInput(positiveQuantityInput, medication).pipe(z.number().max(owedQuantity, message));
}
