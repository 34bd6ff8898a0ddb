import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { captureView } from './captureView.js';
import { logError } from './logError.js';
import { pickFile } from './pickFile.js';
import { saveToDirectory } from './saveToDirectory.js';
import { deleteSharedFiles, writeSharedFile } from './sharedFiles.js';
import { shareFile } from './shareFile.js';

function playHaptic() {
  // A device without a vibration motor rejects; the action that asked for the haptic stands.
  impactAsync(ImpactFeedbackStyle.Light).catch((error) => logError('playHaptic', error));
}

export const deviceServices = {
  appVersion: Constants.expoConfig?.version,
  storage: AsyncStorage,
  createId: randomUUID,
  getRandomNumber: Math.random,
  logError,
  playHaptic,
  hideSplashScreen: hide,
  captureView,
  writeSharedFile,
  deleteSharedFiles,
  shareFile,
  pickFile,
  // The iOS share sheet has its own "Save to Files".
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
};
