import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { GULF_COUNTRIES, LIVE_COUNTRY, type Country } from '@tea/core/places/countries';
import { shopText } from '@tea/core/text/messages/shops';
import { useText } from '@/hooks/useText';
import { Menu } from '../common/Menu';
import { IconButton } from '../ui/IconButton';

export function CountryButton({ onChange }: { onChange: (country: Country) => void }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Globe}
        label={t(shopText.country)}
        aria-haspopup="dialog"
        aria-expanded={open}
        testID="country"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Menu
          title={t(shopText.country)}
          items={GULF_COUNTRIES.map((code) => ({
            title: t(shopText[code]),
            icon: code === LIVE_COUNTRY ? Store : Hourglass,
            testID: `country-${code}`,
            onPress: () => onChange(code),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
