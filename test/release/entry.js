// Runs index.js with what a store release supplies: a configuration, and billing and media services.
import { cloneElement } from 'react';
import { AppRegistry } from 'react-native';
import releaseConfig from '../../release.config.json';

const { config, services, onCrashReport } = globalThis.releaseTest;

Object.assign(releaseConfig, config);

AppRegistry.setComponentProviderInstrumentationHook(getRoot => {
  const Root = getRoot();
  const app = Root();
  const crashes = {
    report(error) {
      onCrashReport(error);
      app.props.services.crashes.report(error);
    },
  };
  const allServices = { ...app.props.services, ...services, crashes };
  return () => cloneElement(app, { services: allServices });
});

require('../../index');
