// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ConfigContext } from 'expo/config';
import { parseAppConfig } from './src/config/appConfig';

/** The settings are in app.json. This file stops a release build that would fail at launch. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (process.env.NODE_ENV === 'production') parseAppConfig(process.env);
  return config;
}
