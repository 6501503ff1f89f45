import ipaddr from 'ipaddr.js';
import Joi from 'joi';
import { accept } from '@/protocol/model.schema';
import { DEFAULT_PORT } from '@/protocol/vocabulary';
import { isDialableHost } from '@/src/libs/endpoint';
import { portSchema } from '@/src/schema/announcement.schema';
import type { Endpoint } from '@/src/types/platform.type';

const HOST_AND_PORT = /^(?:\[(.+)\]|([^:\s]+))(?:[:\s]([^:\s]*))?$/;
const INTERNET_NAME = /^([a-z0-9-]+\.)+(?!local$)[a-z]{2,}$/;

// Routers print 192.168.001.020. Read as written, the zeros would make it octal.
const withoutPadding = (host: string) =>
  /^[\d.]+$/.test(host) ? host.replace(/\b0+(?=\d)/g, '') : host;

const toEndpoint: Joi.CustomValidator<string, Endpoint> = (text, helpers) => {
  const [, bracketed, plain, portText] = HOST_AND_PORT.exec(text) ?? [];
  const host = withoutPadding((bracketed ?? plain ?? text).replace(/\.$/, ''));
  if (!isDialableHost(host)) {
    const isAddress =
      ipaddr.IPv4.isValidFourPartDecimal(host) ||
      (ipaddr.IPv6.isValid(host) && !host.includes('%'));
    return helpers.error(
      isAddress || INTERNET_NAME.test(host) ? 'address.public' : 'any.invalid',
    );
  }
  const port = portText ? accept(portSchema, portText) : DEFAULT_PORT;
  return port ? { host, port } : helpers.error('address.port');
};

/** A computer's address as people type or paste it. */
export const addressSchema = Joi.string<Endpoint>()
  .max(300)
  .normalize('NFKC')
  .lowercase()
  .trim()
  // Invisible marks come along when an address is copied from a chat.
  .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
  .replace(/[,。]/g, '.')
  .replace(/\s+/g, ' ')
  .replace(/ ?([.:/]) ?/g, '$1')
  .replace(/^(ws|http)s?:\/\//, '')
  .replace(/\/+$/, '')
  .custom(toEndpoint)
  .required()
  .messages({
    'address.public':
      "That address isn't on a local network. ClipPerch never connects over the internet.",
    'address.port': 'The port must be a number from 1 to 65535',
    '*': 'Enter an address such as 192.168.1.20 or my-pc.local',
  });
