export const PHONE_FRAME_NAME = 'furrow-phone';
