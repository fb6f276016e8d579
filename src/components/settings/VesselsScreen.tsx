import GlassWater from 'lucide-react-native/icons/glass-water';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { sayVessel } from '@tea/core/dosing/vessels';
import type { Vessel } from '@tea/core/model/records';
import { isolate } from '@tea/core/text/direction';
import { commonText } from '@tea/core/text/messages/common';
import { kitchenText } from '@tea/core/text/messages/kitchen';
import { unitText } from '@tea/core/text/messages/units';
import { vesselText } from '@tea/core/text/messages/vessels';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectVessels } from '@/redux/bookSlice';
import { deleteVessel } from '@/redux/bookThunks';
import { Confirm } from '../common/Confirm';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { VesselDialog } from './VesselDialog';

export function VesselsScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const vessels = useAppSelector(selectVessels);
  const [editing, setEditing] = useState<{ vessel?: Vessel }>();
  const [deleting, setDeleting] = useState<Vessel>();

  return (
    <Page
      title={t(vesselText.title)}
      footer={
        <Button
          icon={Plus}
          label={t(kitchenText.addVessel)}
          testID="add-vessel"
          onPress={() => setEditing({})}
        />
      }
    >
      {vessels.length === 0 ? (
        <EmptyState icon={GlassWater} title={t(kitchenText.noVessels)} />
      ) : (
        <Card flush>
          {vessels.map((vessel) => {
            const name = sayVessel(t, vessel);
            return (
              <ListRow
                key={vessel.id}
                testID="vessel"
                title={isolate(name)}
                detail={t(unitText.millilitres, { amount: vessel.ml })}
                end={
                  <Row gap="xs">
                    <IconButton
                      icon={Pencil}
                      label={t(kitchenText.editVessel, { name })}
                      testID="edit-vessel"
                      onPress={() => setEditing({ vessel })}
                    />
                    <IconButton
                      icon={Trash}
                      label={t(commonText.deleteNamed, { name })}
                      testID="delete-vessel"
                      onPress={() => setDeleting(vessel)}
                    />
                  </Row>
                }
              />
            );
          })}
        </Card>
      )}
      {editing && <VesselDialog vessel={editing.vessel} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <Confirm
          destructive
          title={t(commonText.deleteNamed, { name: sayVessel(t, deleting) })}
          confirmLabel={t(commonText.delete)}
          onConfirm={() => {
            setDeleting(undefined);
            void dispatch(deleteVessel(deleting.id));
          }}
          onDismiss={() => setDeleting(undefined)}
        />
      )}
    </Page>
  );
}
