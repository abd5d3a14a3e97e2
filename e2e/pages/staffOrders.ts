import type { Locator } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { getShelterName } from '../../src/shelters/shelterName';
import { bundledShelters } from '../../src/town/bundledShelters';
import { getOrderLevelName } from '../../src/town/orderWording';
import { getDistrictName } from '../../src/town/townConfig';
import type { Language } from '../../src/i18n/languages';
import { expect, type Device } from '../support';
import { getButton } from './locators';

type OrderLevel = Schemas['OrderLevel'];

interface OrderChoices {
  level: OrderLevel;
  hazard: Schemas['Hazard'];
  districtIds: string[];
  /** The Japanese names of the shelters to open. */
  shelterNames?: string[];
}

interface LiftChoices {
  /** Default: the order's districts. */
  districtIds?: string[];
  reason?: Schemas['OrderLiftReason'];
}

/**
 * Drives the order screens of a device that shows the staff console. Changes
 * and liftings apply to the first order in force, which has the highest level.
 */
export class StaffOrdersPage {
  constructor(
    private readonly device: Device,
    private readonly language: Language = 'en',
  ) {}

  async issueOrder(choices: OrderChoices): Promise<void> {
    await this.reviewIssue(choices);
    await this.sendCommand('issue', choices.level);
  }

  async raiseOrder(
    level: OrderLevel,
    shelterNames: string[] = [],
  ): Promise<void> {
    await this.reviewChange(level, shelterNames);
    await this.sendCommand('issue', level);
  }

  async lowerOrder(level: OrderLevel): Promise<void> {
    await this.reviewChange(level);
    await this.sendCommand('lower', level);
  }

  async liftOrder(choices: LiftChoices = {}): Promise<void> {
    await this.reviewLift(choices);
    await this.sendCommand(choices.reason ?? 'ended');
  }

  async composeIssue({
    level,
    hazard,
    districtIds,
    shelterNames = [],
  }: OrderChoices): Promise<void> {
    const { page, t } = this.device;
    await getButton(this.device, t('staff.console.issueOrder')).click();
    await this.selectLevel(level);
    await page
      .getByRole('radio', { name: t(`common.hazards.${hazard}`) })
      .click();
    await this.selectDistricts(districtIds);
    await this.selectShelters(shelterNames);
  }

  async reviewIssue(choices: OrderChoices): Promise<void> {
    await this.composeIssue(choices);
    await this.openReview();
  }

  async reviewChange(
    level: OrderLevel,
    shelterNames: string[] = [],
  ): Promise<void> {
    await this.openOrderAction('change');
    await this.selectLevel(level);
    await this.selectShelters(shelterNames);
    await this.openReview();
  }

  async reviewLift({
    districtIds,
    reason = 'ended',
  }: LiftChoices = {}): Promise<void> {
    const { page, t } = this.device;
    await this.openOrderAction('lift');
    await page
      .getByRole('radio', { name: t(`staffOrders.lift.reasons.${reason}`) })
      .click();
    if (districtIds) {
      const allChip = page.getByRole('checkbox', {
        name: t('common.all'),
        exact: true,
      });
      await allChip.check();
      await allChip.uncheck();
      await this.selectDistricts(districtIds);
    }
    await this.openReview();
  }

  async openOrderAction(action: 'change' | 'lift'): Promise<void> {
    const { page, t } = this.device;
    const name = t('staffOrders.active.actionLabel', {
      action: t(`staffOrders.active.${action}`),
      order: '',
    });
    await page.getByRole('button', { name }).first().click();
  }

  async openReview(): Promise<void> {
    await getButton(this.device, this.device.t('staff.editor.review')).click();
  }

  getSendButton(
    effect: 'issue' | 'lower' | Schemas['OrderLiftReason'],
    level?: OrderLevel,
  ): Locator {
    return getButton(
      this.device,
      this.device.t(`staffOrders.review.submit.${effect}`, { level }),
    );
  }

  async waitForConsole(): Promise<void> {
    const { page, t } = this.device;
    await expect(
      page.getByRole('heading', { name: t('staff.console.title') }),
    ).toBeVisible();
  }

  private async sendCommand(
    ...button: Parameters<StaffOrdersPage['getSendButton']>
  ): Promise<void> {
    await this.getSendButton(...button).click();
    await this.waitForConsole();
  }

  private async selectLevel(level: OrderLevel): Promise<void> {
    await this.device.page
      .getByRole('radio', { name: getOrderLevelName(level, this.language) })
      .click();
  }

  private async selectDistricts(districtIds: string[]): Promise<void> {
    const { page, t } = this.device;
    const group = page.getByRole('group', {
      name: t('staffOrders.fields.districts'),
    });
    for (const id of districtIds) {
      await group
        .getByRole('checkbox', { name: getDistrictName(id, this.language) })
        .check();
    }
  }

  private async selectShelters(namesJa: string[]): Promise<void> {
    const shelters = bundledShelters.filter(({ nameJa }) =>
      namesJa.includes(nameJa),
    );
    expect(shelters).toHaveLength(namesJa.length);
    for (const shelter of shelters) {
      const name = getShelterName(shelter, this.language).text;
      await this.device.page.getByRole('checkbox', { name }).check();
    }
  }
}
