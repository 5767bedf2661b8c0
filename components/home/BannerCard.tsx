import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import type { Banner } from './banners/Banner';

interface BannerCardProps {
  banner: Banner;
}

const ACCESSORY_SIZE = 20;

export function BannerCard({ banner }: BannerCardProps): ReactElement {
  const { onPress, onDismiss, confirmation, ...content } = banner;
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress(): void {
    if (confirmation) setIsConfirming(true);
    else onPress?.();
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    onPress?.();
  }

  function renderAccessory(): ReactElement | null {
    if (onDismiss) return <View style={styles.dismissSpacer} />;
    return onPress ? <Icon name="chevron-forward" size={ACCESSORY_SIZE} /> : null;
  }

  const notice = <Notice {...content} accessory={renderAccessory()} />;

  return (
    <View>
      {onPress ? <Touchable onPress={handlePress}>{notice}</Touchable> : notice}
      {/* A sibling of the banner, because screen readers skip a button that is inside another. */}
      {onDismiss && (
        <Touchable
          aria-label={`Dismiss: ${content.title}`}
          onPress={() => onDismiss()}
          style={styles.dismiss}
        >
          <Icon name="close" size={ACCESSORY_SIZE} />
        </Touchable>
      )}
      {isConfirming && confirmation && (
        <ConfirmDialog
          {...confirmation}
          confirmVariant="primary"
          cancelLabel="Not now"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dismissSpacer: { width: ACCESSORY_SIZE },
  dismiss: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
