import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment } from 'react';

import { LargeRow } from './LargeRow';
import type { Profile } from '../../domain/profiles/profile';
import { listContactGroups } from '../../features/documents/describePerson';
import { IconCircle } from '../../shared/ui/IconCircle';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';

const GROUP_ICONS = { contacts: UserRound, prescribers: Stethoscope, pharmacies: Store };

type ContactSectionsProps = { profile: Profile };

export function ContactSections({ profile }: ContactSectionsProps) {
  return listContactGroups(profile).map(({ kind, label, contacts }) => (
    <Fragment key={kind}>
      <SectionTitle title={label} />
      <RowGroup>
        {contacts.map(({ name, role, phone }, index) => (
          <LargeRow
            key={index}
            leading={<IconCircle icon={GROUP_ICONS[kind]} />}
            title={name || label}
            lines={[{ text: role, isSecondary: true }, { text: phone }]}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
