import { rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, SECOND_MS } from '@inglenook/domain/durations';
import { DATA_FILE_NAMES } from '../bridge/dataFiles.js';
import { readJsonFile, writeJsonFile } from '../bridge/jsonFile.js';
import { startBridge } from '../bridge/startBridge.js';
import { startBroker } from './broker.js';
import { createScriptedUpdater } from './scriptedUpdater.js';
import { DeviceSimulator, DISCOVERY_PREFIX } from './simulation/deviceSimulator.js';
import { createHomeState } from './simulation/homeModel.js';
import { replayHome } from './simulation/replay.js';

const SAVE_INTERVAL_MS = 30 * SECOND_MS;

/** One home's broker and simulated devices, with the real bridge program between them and the server. */
export class HomeRunner {
  home;
  simulator;
  bridgeId;
  firmwareVersion;
  isBridgeOffline;

  #serverUrl;
  #logger;
  #statePath;
  #bridgeDirectory;
  #updater;
  #broker;
  #saveTimer;
  #bridge = null;
  #bridgeTransition = Promise.resolve();

  /** @param {object} home A definition from `seed/homes.js`. */
  constructor(home, { serverUrl, dataDirectory, logger }) {
    this.home = home;
    this.#serverUrl = serverUrl;
    this.#logger = logger.child({ home: home.id });
    this.#statePath = path.join(dataDirectory, home.id, 'home.json');
    this.#bridgeDirectory = path.join(dataDirectory, home.id, 'bridge');
    this.#updater = createScriptedUpdater({ failureCount: home.failingUpdateCount });
  }

  get mqttUrl() {
    return this.#broker.url;
  }

  /** @returns {Promise<{ history: object[], samples: object[] }>} The replay of the downtime. */
  async startHome() {
    const saved = (await readJsonFile(this.#statePath)) ?? this.#createInitialState();
    this.bridgeId = saved.bridgeId;
    this.firmwareVersion = saved.firmwareVersion;
    this.isBridgeOffline = saved.isBridgeOffline;

    const replay = replayHome(this.home, saved.homeState, Date.now());
    if (replay.samples.length > 0 && this.home.login && !this.isBridgeOffline) {
      await this.#clearEnergyBaselines();
    }

    this.#broker = await startBroker();
    this.simulator = new DeviceSimulator(this.home, replay.state);
    await this.simulator.startDevices(this.mqttUrl);
    await this.restartBridge();
    this.#saveTimer = setInterval(() => this.#saveState(), SAVE_INTERVAL_MS);
    return replay;
  }

  async stopHome() {
    clearInterval(this.#saveTimer);
    await this.#bridgeTransition;
    await this.#stopBridge();
    await this.simulator.stopDevices();
    await this.#broker.stopBroker();
    await this.#saveState();
  }

  async setBridgeOffline(isBridgeOffline) {
    this.isBridgeOffline = isBridgeOffline;
    await this.restartBridge();
  }

  /** A bridge that is switched offline stays stopped. Concurrent calls run one after the other. */
  restartBridge() {
    this.#bridgeTransition = this.#bridgeTransition.then(async () => {
      await this.#stopBridge();
      if (!this.isBridgeOffline) await this.#startBridge();
      await this.#saveState();
    });
    return this.#bridgeTransition;
  }

  async #startBridge() {
    this.#bridge = await startBridge({
      config: {
        serverUrl: this.#serverUrl,
        mqttUrl: this.mqttUrl,
        dataDirectory: this.#bridgeDirectory,
        discoveryPrefix: DISCOVERY_PREFIX,
      },
      firmwareVersion: this.firmwareVersion,
      updater: this.#updater,
      logger: this.#logger,
      onBridgeId: (bridgeId) => {
        this.bridgeId = bridgeId;
      },
      onUpdateInstalled: (version) => this.#completeUpdate(version),
    });
  }

  async #stopBridge() {
    const bridge = this.#bridge;
    this.#bridge = null;
    await bridge?.stopBridge();
  }

  async #completeUpdate(version) {
    if (!this.#bridge) return;
    this.firmwareVersion = version;
    await this.restartBridge();
  }

  /** With its old baselines, the bridge would replace the replayed hours with their average. */
  async #clearEnergyBaselines() {
    await rm(path.join(this.#bridgeDirectory, DATA_FILE_NAMES.energy), { force: true });
  }

  #createInitialState() {
    return {
      bridgeId: null,
      firmwareVersion: this.home.firmwareVersion,
      isBridgeOffline: false,
      homeState: createHomeState(this.home, Date.now() - this.home.historyDays * DAY_MS),
    };
  }

  async #saveState() {
    const { bridgeId, firmwareVersion, isBridgeOffline } = this;
    const homeState = this.simulator.state;
    await writeJsonFile(this.#statePath, { bridgeId, firmwareVersion, isBridgeOffline, homeState });
  }
}
