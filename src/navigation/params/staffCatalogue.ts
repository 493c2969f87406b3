export type StaffCatalogueParams = {
  PackageEditor: { packageId?: string };
};
