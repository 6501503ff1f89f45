#!/usr/bin/env bash
# Tests the built companion and app against a real OBS. Arguments go to Playwright.
set -euo pipefail
cd "$(dirname "$0")/../.."

npm run --silent desktop:build
npm run --silent preview:build
exec bash e2e/obs/isolated.sh \
  node_modules/.bin/playwright test --config e2e/obs/playwright.config.ts "$@"
