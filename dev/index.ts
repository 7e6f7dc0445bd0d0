import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import './preview.css';
import { loadRequestedSampleData } from './sampleData/loadRequestedSampleData';
import { createPreviewServices } from './services/createPreviewServices';

loadRequestedSampleData();

const services = createPreviewServices();

registerRootComponent(() => createElement(App, { services }));
