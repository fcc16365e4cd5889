import type { SyncTarget } from '@notesort/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCore } from '../../data/core-provider';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { ChoiceRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { CouchForm } from './couch-form';
import { PLACES, type Place } from './places';
import { useAttempt } from './use-attempt';
import { WhatIsUploaded } from './what-is-uploaded';

const TURN_ON = 'Turn on sync';

/** The screen while sync is off. */
export function SyncSetup({ last }: { last: SyncTarget | null }): ReactNode {
  const { hasICloud } = useCore().sync;
  const [place, setPlace] = useState<Place>(hasICloud ? (last?.kind ?? 'icloud') : 'couchdb');
  return (
    <>
      <Text color="pencil" style={styles.lead}>
        Sync uploads your notes, tags and photos, and merges them with those of your other devices.
        Nothing is replaced.
      </Text>
      {hasICloud && (
        <Group title="Where">
          <View role="radiogroup" aria-label="Where">
            {(['icloud', 'couchdb'] as const).map((one) => (
              <ChoiceRow
                key={one}
                {...PLACES[one]}
                chosen={one === place}
                onPress={() => setPlace(one)}
              />
            ))}
          </View>
        </Group>
      )}
      {place === 'icloud' && <TurnOnICloud />}
      {/* Hidden and not removed, so that a look at the other choice keeps what was typed. */}
      <View style={place !== 'couchdb' && styles.hidden}>
        <CouchForm last={last} action={TURN_ON} />
      </View>
      <WhatIsUploaded place={place} />
    </>
  );
}

function TurnOnICloud(): ReactNode {
  const { running, outcome, attempt } = useAttempt<'connect'>();
  return (
    <View>
      <Button
        kind="primary"
        label={running ? 'Connecting…' : TURN_ON}
        onPress={() => attempt('connect', ({ sync }) => sync.turnOn({ kind: 'icloud' }))}
      />
      <FieldError message={outcome?.problem?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: space.xs },
  hidden: { display: 'none' },
});
