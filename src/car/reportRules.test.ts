import { createCamera, getPosition } from '../../test/driving/fixtures';
import { CAR_USER, startCarDrive } from '../../test/driving/startCarDrive';
import { installFakeTimers } from '../../test/driving/TestDrive';

installFakeTimers();

async function startSignedIn() {
  const carDrive = await startCarDrive();
  carDrive.drive.stores.session.setState({ user: CAR_USER });
  return carDrive;
}

describe('reporting from the car', () => {
  it('offers three presets at a standstill', async () => {
    const { display } = await startSignedIn();

    display.sendAction(display.getLastFrame().buttons.report.action);

    expect(display.getLastFrame().menu.rows.map(({ title }) => title)).toEqual([
      'Mobile radar',
      'Police check',
      'Closure',
    ]);
  });

  it('reports with one tap and returns to the map', async () => {
    const { display, reportEvent } = await startSignedIn();
    display.sendAction({ kind: 'openMenu', menuId: 'report' });

    display.sendAction(display.getLastFrame().menu.rows[1].action);

    expect(reportEvent.mock.calls).toEqual([[{ type: 'police_check' }]]);
    expect(display.getLastFrame()).toMatchObject({
      menu: null,
      banner: { title: 'Thanks for reporting', subtitle: 'Police check' },
    });
  });

  it.each([1, 72, null])('keeps the presets closed at speed %s', async (speedKmh) => {
    const { drive, display } = await startSignedIn();
    drive.stores.drive.setState({ speedKmh });

    display.sendAction({ kind: 'openMenu', menuId: 'report' });

    expect(display.getLastFrame()).toMatchObject({
      menu: null,
      banner: { title: 'Stop to report' },
    });
  });

  it('refuses the tap when the car has moved off since the presets opened', async () => {
    const { drive, display, reportEvent } = await startSignedIn();
    display.sendAction({ kind: 'openMenu', menuId: 'report' });
    const { action } = display.getLastFrame().menu.rows[0];
    await drive.driveTo([0, 40]);

    display.sendAction(action);

    expect(reportEvent).not.toHaveBeenCalled();
  });

  it('lets a passenger report while moving', async () => {
    const { drive, car, display, reportEvent } = await startSignedIn();
    car.setPassenger(true);
    await drive.driveTo([0, 40]);

    display.sendAction({ kind: 'report', type: 'closure' });

    expect(reportEvent).toHaveBeenCalledWith({ type: 'closure' });
  });

  it('forgets the passenger when the car disconnects', async () => {
    const { drive, car, display } = await startSignedIn();
    car.setPassenger(true);

    display.setConnected(false);

    expect(drive.stores.car.getState().isPassenger).toBe(false);
  });

  it('tells a guest that reporting needs an account', async () => {
    const { display } = await startCarDrive();

    display.sendAction({ kind: 'openMenu', menuId: 'report' });

    expect(display.getLastFrame().banner?.title).toBe('Reporting needs an account');
  });

  it('shows a refusal by the queue', async () => {
    const { display, reportEvent } = await startSignedIn();
    reportEvent.mockReturnValue('queue_full');

    display.sendAction({ kind: 'report', type: 'closure' });

    expect(display.getLastFrame().banner?.title).toBe('Reporting needs connection');
  });
});

describe('a report that the server refuses', () => {
  const refusedReport = { type: 'closure', message: 'Too many reports, try later' } as const;

  it('is explained in the car', async () => {
    const { drive, display } = await startSignedIn();
    display.sendAction({ kind: 'report', type: 'closure' });

    drive.stores.events.setState({ refusedReport });

    expect(display.getLastFrame().banner).toMatchObject({
      title: 'Too many reports, try later',
      subtitle: 'Closure',
    });
  });

  it('does not replace an alert', async () => {
    const { drive, display } = await startCarDrive([createCamera(getPosition([0, 1000]))]);
    await drive.driveTo([0, 500]);

    drive.stores.events.setState({ refusedReport });

    expect(display.getLastFrame().banner?.title).toBe('500 m');
  });
});
