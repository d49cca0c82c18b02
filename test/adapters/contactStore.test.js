import * as Contacts from "expo-contacts/legacy";
import { Platform } from "react-native";
import { createContactStore } from "../../src/app/services/contactStore";

jest.mock("expo-contacts/legacy", () => ({
  Fields: {
    Birthday: "birthday",
    FirstName: "firstName",
    Image: "image",
    ImageAvailable: "imageAvailable",
    Name: "name",
    PhoneNumbers: "phoneNumbers",
  },
  getContactsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  presentFormAsync: jest.fn(),
}));

/** Like the module, returns an optional field only when the query names it. */
function createStoreWith(...contacts) {
  Contacts.getContactsAsync.mockReset().mockImplementation(async ({ id: contactIds, fields }) => ({
    data: contacts
      .map((contact, index) => ({ id: String(index), name: "Léa Martin", ...contact }))
      .filter(({ id }) => contactIds?.includes(id) ?? true)
      .map(({ image, phoneNumbers, ...contact }) => ({
        ...contact,
        ...(fields.includes("image") && { image }),
        ...(fields.includes("phoneNumbers") && { phoneNumbers }),
      })),
  }));
  return createContactStore();
}

async function readContact(contact) {
  return (await createStoreWith(contact).listContacts())[0];
}

function withRawBirthdays(...values) {
  return { rawDates: values.map((value) => ({ type: "birthday", value })) };
}

test("converts the 0-based month", async () => {
  expect((await readContact({ birthday: { month: 0, day: 20 } })).birthday).toEqual({
    day: 20,
    month: 1,
    year: null,
  });
});

test("drops a placeholder year", async () => {
  expect((await readContact({ birthday: { month: 6, day: 9, year: 1604 } })).birthday).toEqual({
    day: 9,
    month: 7,
    year: null,
  });
});

test("ignores a birthday without a day", async () => {
  expect((await readContact({ birthday: { year: 1990 } })).birthday).toBeNull();
});

test("prefers Android's raw 29 February to its parsed 1 March", async () => {
  const contact = await readContact({
    birthday: { month: 2, day: 1 },
    ...withRawBirthdays("--02-29"),
  });
  expect(contact.birthday).toEqual({ day: 29, month: 2, year: null });
});

test("prefers the raw birthday that has a year", async () => {
  expect((await readContact(withRawBirthdays("--0512", "19900512"))).birthday).toEqual({
    day: 12,
    month: 5,
    year: 1990,
  });
});

test("does not take an anniversary for a birthday", async () => {
  expect(
    (await readContact({ rawDates: [{ type: "anniversary", value: "2015-06-20" }] })).birthday,
  ).toBeNull();
});

test("one unreadable date among 1,500 costs no other contact", async () => {
  const store = createStoreWith(
    withRawBirthdays("vers Noël"),
    ...Array(1499).fill(withRawBirthdays("1990-05-12")),
  );
  const contacts = await store.listContacts();
  expect(contacts.filter((contact) => contact.birthday !== null)).toHaveLength(1499);
  expect(contacts[0].unreadableBirthday).toBe("vers Noël");
});

test.each([
  [{ name: "null null" }, "Contact sans nom", ""],
  [{ name: "Léa null" }, "Léa", "Léa"],
  [{ name: " Léa  Martin " }, "Léa Martin", "Léa"],
  [{ name: "Martin", lastName: "Martin" }, "Martin", ""],
  [{ name: undefined, company: "Garage" }, "Garage", ""],
])("names the contact %j", async (fields, displayName, firstName) => {
  expect(await readContact(fields)).toMatchObject({ displayName, firstName });
});

test("lists in one unpaged call, with photos on Android only", async () => {
  await createStoreWith({}).listContacts();
  const fields = [
    "name",
    "firstName",
    "birthday",
    "imageAvailable",
    ...Platform.select({ android: ["image"], ios: [] }),
  ];
  expect(Contacts.getContactsAsync.mock.calls).toEqual([[{ fields }]]);
});

test("a photo costs a query for its contact on iOS, and none on Android", async () => {
  const store = createStoreWith({}, { imageAvailable: true, image: { uri: "file:///1.png" } });
  await store.listContacts();
  expect(await store.getPhotoUri("1")).toBe("file:///1.png");
  expect(Contacts.getContactsAsync.mock.calls.slice(1)).toEqual(
    Platform.select({ android: [], ios: [[{ id: ["1"], fields: ["image"] }]] }),
  );
});

test("lists the distinct numbers of merged contacts, with French labels", async () => {
  const store = createStoreWith(
    { phoneNumbers: [{ label: "mobile", number: "06 39 98 12 01" }] },
    {
      phoneNumbers: [
        { label: "main", number: "+33639981201" },
        { label: "work", number: "01 99 00 45 20" },
      ],
    },
  );
  expect(await store.listPhoneNumbers(["0", "1"])).toEqual([
    { label: "Mobile", number: "06 39 98 12 01" },
    { label: "Travail", number: "01 99 00 45 20" },
  ]);
});

test("reports limited access", async () => {
  Contacts.getPermissionsAsync.mockResolvedValue({
    status: "granted",
    accessPrivileges: "limited",
  });
  expect(await createContactStore().getPermission()).toBe("limited");
});

test("opens the system form with a French close button", async () => {
  await createContactStore().openContactForm("7");
  expect(Contacts.presentFormAsync).toHaveBeenCalledWith("7", null, {
    allowsEditing: true,
    cancelButtonTitle: "Fermer",
  });
});
