# Builds a signed Android release from a version tag. docs/phone.md lists the secrets.
# This workflow has not yet been run, and what it builds has not been run on a device.
name: Android

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - name: Check that the tag names the app's version
        run: test "$GITHUB_REF_NAME" = "v$(jq -r .version app/package.json)"

      - run: npm ci
      - run: npm run check:phone
      - run: npm run test:phone

      - name: Build and sign
        working-directory: app/android
        env:
          KEYSTORE_BASE64: ${{ secrets.VANBOOK_ANDROID_KEYSTORE_BASE64 }}
          VANBOOK_ANDROID_KEYSTORE: ${{ runner.temp }}/upload.keystore
          VANBOOK_ANDROID_KEYSTORE_PASSWORD: ${{ secrets.VANBOOK_ANDROID_KEYSTORE_PASSWORD }}
          VANBOOK_ANDROID_KEY_ALIAS: ${{ secrets.VANBOOK_ANDROID_KEY_ALIAS }}
          VANBOOK_ANDROID_KEY_PASSWORD: ${{ secrets.VANBOOK_ANDROID_KEY_PASSWORD }}
          VANBOOK_BUILD_NUMBER: ${{ github.run_number }}
          VANBOOK_SERVER_URL: ${{ vars.VANBOOK_SERVER_URL }}
        run: |
          base64 --decode <<< "${KEYSTORE_BASE64:?Add the signing secrets first}" > "$VANBOOK_ANDROID_KEYSTORE"
          ./gradlew --no-daemon bundleRelease assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a,x86_64
          mkdir "$RUNNER_TEMP/release"
          cp app/build/outputs/bundle/release/app-release.aab "$RUNNER_TEMP/release/vanbook-$GITHUB_REF_NAME.aab"
          cp app/build/outputs/apk/release/app-release.apk "$RUNNER_TEMP/release/vanbook-$GITHUB_REF_NAME.apk"

      - uses: actions/upload-artifact@v4
        with:
          name: android
          path: ${{ runner.temp }}/release
          if-no-files-found: error

  # Apart from the build, so that no dependency's script runs with the right to write.
  draft-release:
    needs: build
    runs-on: ubuntu-latest
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v4
        with:
          name: android
      - run: gh release create "$GITHUB_REF_NAME" vanbook-* --draft --generate-notes --repo "$GITHUB_REPOSITORY"
        env:
          GH_TOKEN: ${{ github.token }}
