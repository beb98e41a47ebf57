const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Runs the two steps that NativeWind runs inside Metro, so tests see real native styles. */
function compileStyles(platform) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  writeFileSync(`.expo/styles.${platform}.json`, JSON.stringify(styles));
}

module.exports = () => {
  // The date tests name New York's daylight-saving days. CI repeats them in other zones.
  process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/New_York';
  mkdirSync('.expo', { recursive: true });
  compileStyles('ios');
  compileStyles('android');
};
