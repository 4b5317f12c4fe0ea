// Stands in for global.css, as the module that NativeWind's Metro plugin generates does.
import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
// NativeWind registers the core components by itself only outside tests.
import 'react-native-css-interop/dist/runtime/components';

import { getStylesPath } from './stylesPath';

StyleSheet.registerCompiled(JSON.parse(readFileSync(getStylesPath(Platform.OS), 'utf8')));
