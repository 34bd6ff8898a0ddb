import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../../services/ServicesContext.js';
import { selectShowsRatingsInImage } from '../../../store/selectors.js';
import { useAppState } from '../../../store/StoreContext.js';
import { formatFileName } from '../../shared/format.js';
import { useShareTask } from '../../shared/useShareTask.js';
import { TeamsImage } from './TeamsImage.js';

/** Native views are mounted in the frame after their layout is reported. */
const waitForNextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/**
 * Returns useShareTask's state, shareImage(), and imageElement, which the screen renders behind
 * its opaque frame. The element exists only while an image is being captured.
 */
export function useImageShare(setup, view) {
  const { captureView } = useServices();
  const showsRatings = useAppState(selectShowsRatingsInImage);
  const { shareCreatedFile, ...status } = useShareTask();
  const [imageProps, setImageProps] = useState(null);
  const imageRef = useRef(null);

  async function createImageFile() {
    try {
      await new Promise((onLayout) => setImageProps({ setup, view, showsRatings, onLayout }));
      await waitForNextFrame();
      return await captureView(imageRef.current, formatFileName('teams', 'png'));
    } finally {
      setImageProps(null);
    }
  }

  // The scroll view lets the image be taller than the screen without overflowing it.
  const imageElement = imageProps && (
    <ScrollView style={StyleSheet.absoluteFill}>
      <TeamsImage ref={imageRef} {...imageProps} />
    </ScrollView>
  );

  return {
    ...status,
    imageElement,
    shareImage: () => shareCreatedFile(createImageFile, 'image/png'),
  };
}
