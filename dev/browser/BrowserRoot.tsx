import { App } from '@/app/App';
import { type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhoneFrame } from './PhoneFrame';
import { startBrowserDevice } from './startBrowserDevice';

const devicePromise = startBrowserDevice();

export function BrowserRoot(): ReactElement {
  const device = use(devicePromise);
  const { width, height } = useWindowDimensions();

  return (
    <PhoneFrame width={width} height={height} hasBezel={false}>
      <App services={device} />
    </PhoneFrame>
  );
}
