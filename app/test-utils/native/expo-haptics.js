import { phoneState } from '../phoneState';

export const { ImpactFeedbackStyle, NotificationFeedbackType } = jest.requireActual('expo-haptics');

const feel = async (kind) => void phoneState('haptics', () => []).push(kind);

export const impactAsync = (style = ImpactFeedbackStyle.Medium) => feel(style);
export const notificationAsync = (type = NotificationFeedbackType.Success) => feel(type);
