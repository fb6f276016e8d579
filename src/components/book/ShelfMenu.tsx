import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { typesOf } from '@tea/core/book/book';
import type { Brand, TeaType } from '@tea/core/model/records';
import { isolate } from '@tea/core/text/direction';
import { bookText } from '@tea/core/text/messages/book';
import { commonText } from '@tea/core/text/messages/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectBook } from '@/redux/bookSlice';
import { deleteFromBook, renameInBook } from '@/redux/bookThunks';
import { Confirm } from '../common/Confirm';
import { Menu } from '../common/Menu';
import { IconButton } from '../ui/IconButton';
import { NameDialog } from './NameDialog';

function RenameDialog({ item, onClose }: { item: Brand | TeaType; onClose: () => void }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectBook);
  const siblings = 'brandId' in item ? typesOf(book, item.brandId) : book.brands;
  return (
    <NameDialog
      title={t(bookText.rename)}
      current={item.name}
      others={siblings.filter(({ id }) => id !== item.id)}
      onSave={(name) => dispatch(renameInBook(item.id, name))}
      onClose={onClose}
    />
  );
}

/** Add to, rename or delete a brand or a type. */
export function ShelfMenu({ item }: { item: Brand | TeaType }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const [shown, show] = useState<'menu' | 'rename' | 'delete'>();
  const close = () => show(undefined);
  const { id, name } = item;
  const isType = 'brandId' in item;

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t(bookText.options, { name })}
        testID={isType ? 'type-menu' : 'brand-menu'}
        onPress={() => show('menu')}
      />
      {shown === 'menu' && (
        <Menu
          title={isolate(name)}
          onClose={close}
          items={[
            {
              title: t(isType ? bookText.addDose : bookText.addType),
              icon: Plus,
              testID: isType ? 'add-dose' : 'add-to-brand',
              onPress: () =>
                router.push({
                  pathname: '/dose-form',
                  params: isType ? { typeId: id } : { brandId: id },
                }),
            },
            {
              title: t(bookText.rename),
              icon: Pencil,
              testID: 'rename',
              onPress: () => show('rename'),
            },
            {
              title: t(commonText.delete),
              icon: Trash,
              testID: 'delete',
              onPress: () => show('delete'),
            },
          ]}
        />
      )}
      {shown === 'rename' && <RenameDialog item={item} onClose={close} />}
      {shown === 'delete' && (
        <Confirm
          destructive
          title={t(commonText.deleteNamed, { name })}
          body={t(isType ? bookText.deleteTypeBody : bookText.deleteBrandBody)}
          confirmLabel={t(commonText.delete)}
          onConfirm={() => {
            close();
            void dispatch(deleteFromBook(id));
          }}
          onDismiss={close}
        />
      )}
    </>
  );
}
