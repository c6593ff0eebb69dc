import { execa } from 'execa';

await execa('expo', ['export', '--platform', 'web', '--output-dir', 'dist'], {
  cwd: new URL('.', import.meta.url),
  preferLocal: true,
  stdout: 'ignore',
  env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
