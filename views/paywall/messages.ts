import {defineMessages, type MessageTag} from 'react-intl';
import type {ProFeature} from '../../domain/entitlement/tierRules';
import type {MessageMap} from '../../helpers/locale';

export const messages = defineMessages({
  owned: {
    id: 'paywall.owned',
    defaultMessage: 'You have Pro. Everything is unlocked.',
  },
  done: {id: 'paywall.done', defaultMessage: 'Done'},
  buy: {id: 'paywall.buy', defaultMessage: 'Buy Pro'},
  loadingPrice: {
    id: 'paywall.loadingPrice',
    defaultMessage: 'Loading the price…',
  },
  purchasing: {
    id: 'paywall.purchasing',
    defaultMessage: 'Waiting for the store…',
  },
  priceUnavailable: {
    id: 'paywall.priceUnavailable',
    defaultMessage:
      'The price could not be loaded. The store shows it before you pay.',
  },
  terms: {id: 'paywall.terms', defaultMessage: 'One payment. No subscription.'},
});

export const featureMessages: MessageMap<ProFeature | 'none'> = defineMessages({
  none: {
    id: 'paywall.feature.none',
    defaultMessage: 'Get the most from every take.',
  },
  resolution4k: {
    id: 'paywall.feature.resolution4k',
    defaultMessage: 'Record both formats in 4K.',
  },
  highBitrate: {
    id: 'paywall.feature.highBitrate',
    defaultMessage: 'Keep every detail with High and Max Quality.',
  },
  manualControls: {
    id: 'paywall.feature.manualControls',
    defaultMessage: 'Set ISO, exposure and focus yourself.',
  },
  log: {
    id: 'paywall.feature.log',
    defaultMessage: 'Record in log and grade it your way.',
  },
  dualTimelapse: {
    id: 'paywall.feature.dualTimelapse',
    defaultMessage: 'Record a time-lapse with two cameras.',
  },
  noWatermark: {
    id: 'paywall.feature.noWatermark',
    defaultMessage: 'Use two cameras with no watermark.',
  },
});

export const benefitMessages = defineMessages({
  quality: {id: 'paywall.quality', defaultMessage: '4K, High and Max Quality'},
  qualityWithout4k: {
    id: 'paywall.qualityWithout4k',
    defaultMessage: 'High and Max Quality',
  },
  qualityWithout4kDetail: {
    id: 'paywall.qualityWithout4k.detail',
    defaultMessage: '4K is not supported on this device',
  },
  watermark: {id: 'paywall.watermark', defaultMessage: 'No watermark'},
  watermarkDetail: {
    id: 'paywall.watermark.detail',
    defaultMessage: 'In Dual Rear and Front\u00a0+\u00a0Back',
  },
  manual: {id: 'paywall.manual', defaultMessage: 'Manual controls'},
  manualDetail: {
    id: 'paywall.manual.detail',
    defaultMessage: 'ISO, exposure and focus',
  },
  manualLimitedDetail: {
    id: 'paywall.manual.limitedDetail',
    defaultMessage: 'Some are not supported on this device',
  },
  log: {id: 'paywall.log', defaultMessage: 'Log and LUTs'},
  logDetail: {
    id: 'paywall.log.detail',
    defaultMessage: '10-bit footage, ready to grade',
  },
  timelapse: {id: 'paywall.timelapse', defaultMessage: 'Dual time-lapse'},
  timelapseDetail: {
    id: 'paywall.timelapse.detail',
    defaultMessage: 'Two cameras, perfectly in step',
  },
});

export const bannerMessages = defineMessages({
  finishPurchase: {
    id: 'entitlement.finishPurchase',
    defaultMessage: 'Finish your purchase',
  },
  finishPurchaseDetail: {
    id: 'entitlement.finishPurchase.detail',
    defaultMessage: 'Tap to get Bothways Pro.',
  },
  hide: {id: 'entitlement.hide', defaultMessage: 'Hide'},
  notNow: {id: 'entitlement.notNow', defaultMessage: 'Not now'},
  needsConnection: {
    id: 'entitlement.needsConnection',
    defaultMessage: 'Pro needs a connection',
  },
});

export const promptMessages = defineMessages({
  title: {
    id: 'entitlement.prompt.title',
    defaultMessage: 'Record without Pro?',
  },
  explanation: {
    id: 'entitlement.prompt.explanation',
    defaultMessage:
      'We could not confirm your purchase with the store. Go online and Pro comes straight back.',
  },
  watermark: {
    id: 'entitlement.prompt.watermark',
    defaultMessage: 'Both clips will carry a watermark.',
  },
  record: {id: 'entitlement.prompt.record', defaultMessage: 'Record anyway'},
});

export const templates = defineMessages<{
  title: {accent: MessageTag};
  buyForPrice: {price: string};
  qualityDetail: {bitrate: string};
}>({
  title: {id: 'paywall.title', defaultMessage: 'Bothways <accent>Pro</accent>'},
  buyForPrice: {id: 'paywall.buyForPrice', defaultMessage: 'Buy for {price}'},
  qualityDetail: {
    id: 'paywall.quality.detail',
    defaultMessage: 'Up to {bitrate} for each clip',
  },
});
