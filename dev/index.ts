import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {getApiUrl} from './app/preview/apiUrl';
import {PreviewApp} from './app/preview/PreviewApp';
import {createPreviewServices} from './app/preview/previewServices';

const services = createPreviewServices(getApiUrl());

registerRootComponent(() => createElement(PreviewApp, {services}));
