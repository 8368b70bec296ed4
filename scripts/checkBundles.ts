// Exports the iOS and Android release bundles, and fails when either contains a file of dev/.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
/** Proves that the source map lists the app's files in the form that the check expects. */
const EXPECTED_SOURCE = 'src/root/createApp.tsx';

function listSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    })
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

// The Hermes compiler is not published for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(
  `expo export ${platformFlags} --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes(EXPECTED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${EXPECTED_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => source.startsWith('dev/'));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
