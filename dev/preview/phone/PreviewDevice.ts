import { FakeDevice } from '../../fakes/FakeDevice';
import type { SystemPrompts } from '../host/systemPrompts';

export class PreviewDevice extends FakeDevice {
  override is24HourClock = !new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions().hour12;

  constructor(private readonly systemPrompts: SystemPrompts) {
    super();
  }

  override async openSettings(): Promise<void> {
    this.setIsInForeground(false);
    await this.systemPrompts.showPrompt({
      title: 'Settings',
      message: 'Choose what Furrow may use.',
      options: [
        { label: 'Allow precise location', changes: { locationAccess: 'always' } },
        { label: 'Allow camera', changes: { cameraAccess: 'granted' } },
        { label: 'Back to Furrow', changes: {} },
      ],
    });
    this.setIsInForeground(true);
  }
}
