import { z } from 'zod';
import { defineOperation, OFFICE } from '../engine/defineOperation.ts';
import { withFields } from '../engine/Records.ts';
import { refuse } from '../engine/Refusal.ts';
import {
  addressSchema,
  customerSchema,
  type Address,
} from '../records/customers.ts';
import * as field from '../records/fields.ts';
import { formatAddress, phoneKey } from '../rules/contacts.ts';
import { distinctTags } from '../rules/customerDetails.ts';
import {
  absorbDetails,
  changeCustomer,
  requireCustomer,
} from './steps/customerSteps.ts';
import { changeJob, removeJob } from './steps/jobSteps.ts';

const details = customerSchema
  .pick({
    name: true,
    phone: true,
    email: true,
    tags: true,
    notes: true,
    archived: true,
  })
  .partial()
  .extend({ id: field.id });

export const createCustomer = defineOperation({
  type: 'customer.create',
  args: details.extend({ name: field.name }),
  roles: OFFICE,
  async apply({ records, business, at }, args) {
    const {
      id,
      name,
      phone = '',
      email = '',
      tags = [],
      notes = '',
      archived = false,
    } = args;
    if (await records.get('customerMerges', id)) {
      throw refuse('already_exists', 'This customer was merged into another.');
    }
    await records.insert('customers', {
      id,
      businessId: business.id,
      name,
      phone,
      phoneKey: phoneKey(phone, business.country),
      email,
      tags: distinctTags(tags),
      notes,
      archived,
      createdAt: at,
      updatedAt: at,
    });
  },
});

export const updateCustomer = defineOperation({
  type: 'customer.update',
  args: details,
  roles: OFFICE,
  async apply(context, { id, ...changed }) {
    const customer = await requireCustomer(context, id);
    if (customer.id === id) {
      changeCustomer(context, customer, changed);
      return;
    }
    // The edit was queued before a merge. Its contact details are the newest, and those they replace join the notes.
    const { name, phone, email, ...rest } = changed;
    const edited = changeCustomer(context, customer, { name, phone, email });
    absorbDetails(context, absorbDetails(context, edited, customer), rest);
  },
});

export const deleteCustomer = defineOperation({
  type: 'customer.delete',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply(context, { id }) {
    const { records } = context;
    const customer = await records.require('customers', id);
    const jobs = await records.find('jobs', 'customerId', [id]);
    const invoices = await records.find(
      'invoices',
      'jobId',
      jobs.map(job => job.id),
    );
    if (invoices.length) {
      changeCustomer(context, customer, { archived: true });
      return { archived: true };
    }
    for (const job of jobs) await removeJob(context, job);
    for (const table of ['addresses', 'messages'] as const) {
      records.remove(table, await records.find(table, 'customerId', [id]));
    }
    records.remove('customers', [customer]);
    return { archived: false };
  },
});

export const mergeCustomers = defineOperation({
  type: 'customer.merge',
  args: z.object({ id: field.id, intoId: field.id }),
  roles: OFFICE,
  async apply(context, args) {
    const { records } = context;
    const merged = await requireCustomer(context, args.id);
    const kept = await requireCustomer(context, args.intoId);
    if (args.id === args.intoId) {
      throw refuse(
        'same_customer',
        'Choose two different customers.',
        'intoId',
      );
    }
    if (merged.id !== kept.id) {
      for (const table of ['addresses', 'jobs', 'messages'] as const) {
        for (const row of await records.find(table, 'customerId', [
          merged.id,
        ])) {
          records.update(table, row, { customerId: kept.id });
        }
      }
      absorbDetails(context, kept, merged);
      records.remove('customers', [merged]);
      await records.insert('customerMerges', {
        id: merged.id,
        intoId: kept.id,
      });
    }
    return { customerId: kept.id };
  },
});

export const saveAddress = defineOperation({
  type: 'address.save',
  args: addressSchema.partial().extend({ id: field.id, customerId: field.id }),
  roles: OFFICE,
  async apply(context, { id, customerId, ...given }) {
    const { records } = context;
    const customer = await requireCustomer(context, customerId);
    const before = await records.get('addresses', id);
    if (before && before.customerId !== customer.id) {
      throw refuse(
        'wrong_address',
        'That address belongs to another customer.',
      );
    }
    const blank: Address = {
      id,
      customerId: customer.id,
      label: '',
      line: '',
      suburb: '',
      postcode: '',
      lat: null,
      lng: null,
    };
    const address = withFields(before ?? blank, given);
    if (!formatAddress(address)) {
      throw refuse('empty_address', 'Enter a street or a suburb.', 'line');
    }
    records.put('addresses', before, address);
  },
});

export const deleteAddress = defineOperation({
  type: 'address.delete',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply(context, { id }) {
    const { records } = context;
    const address = await records.require('addresses', id);
    const other = (addressId: string | null): string | null =>
      addressId === id ? null : addressId;
    for (const job of await records.find('jobs', 'customerId', [
      address.customerId,
    ])) {
      if (job.fromAddressId !== id && job.toAddressId !== id) continue;
      if (!job.lost) {
        throw refuse(
          'address_in_use',
          `“${job.title}” uses this address. Change the job’s address first.`,
        );
      }
      changeJob(context, job, {
        fromAddressId: other(job.fromAddressId),
        toAddressId: other(job.toAddressId),
      });
    }
    records.remove('addresses', [address]);
  },
});
