// Launches the release entry point with every library's real JavaScript, on fake native modules.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { FEED_STORY } from './jest/launchEnvironment.js';
import './index.js';

test('the registered app renders the first card of the feed', async () => {
  const registrations = AppRegistry.registerComponent.mock.calls;
  const [, getApp] = registrations.find(([name]) => name === 'Sarsarti');

  render(createElement(getApp()));
  const card = await screen.findByTestId('story-card');
  // Jest has no layout engine, and a card renders its text once its height is known.
  const [cardBody] = card.findAll((node) => node.props.onLayout);
  fireEvent(cardBody, 'layout', { nativeEvent: { layout: { width: 328, height: 420 } } });

  expect(screen.getByTestId('card-title')).toHaveTextContent(FEED_STORY.title);
  expect(screen.getByText(/Sarsarti desk · 2 h/)).toBeOnTheScreen();
});

test('the launch synchronizes with the server', async () => {
  const registration = expect.objectContaining({ url: expect.stringMatching(/\/device$/) });
  await waitFor(() => expect(axios.defaults.adapter).toHaveBeenCalledWith(registration));
});
