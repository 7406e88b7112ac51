import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Instruction, isRemoval } from '../../../domain/box/buildInstructions';
import { formatNumber } from '../../../shared/format/formatQuantity';
import { AppText } from '../../../shared/ui/AppText';
import { formatInstructionCells } from '../formatBoxText';

function getSentenceKey(instruction: Instruction) {
  if (isRemoval(instruction)) {
    return instruction.amount === 0 ? 'step.remove' : 'step.reduce';
  }
  return instruction.previousAmount === 0 ? 'step.put' : 'step.add';
}

type InstructionTextProps = { instruction: Instruction };

/** "Put ½ in Mon–Sun Morning" */
export function InstructionText({ instruction }: InstructionTextProps) {
  const { amount, previousAmount } = instruction;
  const color = isRemoval(instruction) ? 'danger' : 'text';
  return (
    <AppText variant="heading" color={color} style={styles.sentence}>
      <Trans
        ns="box"
        i18nKey={getSentenceKey(instruction)}
        values={{
          change: formatNumber(Math.abs(amount - previousAmount)),
          amount: formatNumber(amount),
          cells: formatInstructionCells(instruction),
        }}
        components={{ b: <AppText variant="heading" color={color} /> }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({ sentence: { fontWeight: '400' } });
