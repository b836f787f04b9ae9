import TencentCloudChat from '@tencentcloud/chat';
import type { TencentSdk } from './tencent-login';

/** A file of its own gives the SDK's chunk a name, by which the service worker leaves it alone. */
export const sdk: TencentSdk = TencentCloudChat;
