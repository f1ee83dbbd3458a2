// Gives a Jest test React Native's own XMLHttpRequest. Import it first: axios looks for one as it loads.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { networkStandIn } from './networkStandIn';

const network = networkStandIn((event, payload) => DeviceEventEmitter.emit(event, payload));
Object.assign(NativeModules.Networking, network[Platform.OS as 'android' | 'ios']);
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
