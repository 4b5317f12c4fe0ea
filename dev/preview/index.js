import './preview.css';

import { registerRootComponent } from 'expo';

import { DevApp } from '../DevApp';
import ports from '../ports.json';
import { MAX_PHONE_WIDTH, PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

// Browser tests share one bundle, and each names its own server in the query string.
const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ?? `http://${location.hostname}:${ports.api}`;

const services = createPreviewServices({ apiUrl });

registerRootComponent(
  window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : () => <DevApp services={services} />,
);
