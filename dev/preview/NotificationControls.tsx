import type { FC } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';

export const NotificationControls: FC<{ fakes: FakeServices }> = () => null;
