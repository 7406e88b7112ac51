import type { Profile } from '../../domain/profiles/profile';
import type { SystemWidgetContent } from '../../domain/systemWidgets/systemWidgetSnapshot';
import { joinDetails } from '../../shared/format/formatText';

export const MAX_ROW_COUNT = 3;

export type RowBuilder = <Item>(
  items: readonly Item[],
  describeItem: (item: Item) => { subject: { name: string; profileId: string }; value: string },
) => SystemWidgetContent['rows'];

/** Rows are the only part of a snapshot that holds names, so there are none while the lock is enabled. */
export function createRowBuilder(profiles: readonly Profile[], isLockEnabled: boolean): RowBuilder {
  if (isLockEnabled) {
    return () => [];
  }
  const getOwnerName = (profileId: string) =>
    profiles.length > 1 && profiles.find(({ id }) => id === profileId)?.name;
  return (items, describeItem) =>
    items
      .slice(0, MAX_ROW_COUNT)
      .map(describeItem)
      .map(({ subject, value }) => ({
        label: joinDetails(subject.name, getOwnerName(subject.profileId)),
        value,
      }));
}
