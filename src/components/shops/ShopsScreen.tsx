import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LIVE_COUNTRY, type Country } from '@tea/core/places/countries';
import { placeText } from '@tea/core/text/messages/places';
import { shopText } from '@tea/core/text/messages/shops';
import { tabText } from '@tea/core/text/messages/tabs';
import { useOnReturn } from '@/hooks/useOnReturn';
import { useText } from '@/hooks/useText';
import { usePlacesQuery } from '@/redux/placesApi';
import { useSignInPrompt } from '../account/useSignInPrompt';
import { Page } from '../common/Page';
import { QueryState } from '../common/QueryState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Wrap } from '../ui/layout';
import { CountryButton } from './CountryButton';
import { PlacesView } from './PlacesView';

// The whole country is fetched at once, which is too much to repeat after every look at a place.
const FRESH_MS = 30_000;

export function ShopsScreen() {
  const t = useText();
  const { asMember, signInPrompt } = useSignInPrompt();
  const [country, setCountry] = useState<Country>(LIVE_COUNTRY);
  const [asMap, setAsMap] = useState(false);
  const drawsMap = useDeferredValue(asMap);
  const isLive = country === LIVE_COUNTRY;

  const query = usePlacesQuery(LIVE_COUNTRY);
  const { data: places, fulfilledTimeStamp = 0 } = query;
  useOnReturn(() => Date.now() - fulfilledTimeStamp > FRESH_MS && query.refetch());

  return (
    <Page
      tab
      scrolls={!(isLive && places)}
      title={t(tabText.shops)}
      actions={<CountryButton onChange={setCountry} />}
      footer={
        isLive &&
        places && (
          <Wrap>
            <Button
              kind={places.length > 0 ? 'primary' : 'secondary'}
              icon={asMap ? ListIcon : MapIcon}
              label={t(asMap ? shopText.list : shopText.map)}
              testID={asMap ? 'show-list' : 'show-map'}
              style={styles.action}
              onPress={() => setAsMap(!asMap)}
            />
            <Button
              kind={places.length > 0 ? 'secondary' : 'primary'}
              icon={Plus}
              label={t(placeText.suggest)}
              testID="suggest-place"
              style={styles.action}
              onPress={asMember(() => router.push('/suggest-place'))}
            />
          </Wrap>
        )
      }
    >
      {isLive &&
        (places ? <PlacesView byName={places} asMap={drawsMap} /> : <QueryState query={query} />)}
      {!isLive && (
        <EmptyState
          icon={Hourglass}
          title={t(shopText.comingSoon, { country: t(shopText[country]) })}
          body={t(shopText.onlyEmirates)}
          testID="coming-soon"
        >
          <Button
            label={t(shopText.seeEmirates)}
            testID="see-emirates"
            onPress={() => setCountry(LIVE_COUNTRY)}
          />
        </EmptyState>
      )}
      {signInPrompt}
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
