import { countOf } from "@tillhouse/core/countOf";
import { groupBy } from "@tillhouse/core/collections";
import type { Category } from "@tillhouse/core/menu/types";
import type { ReactElement } from "react";
import { saveTo } from "@/api/resources";
import { RecordForm } from "@/components/form/RecordForm";
import { ReorderButtons } from "@/components/menu/MoveButtons";
import { useCategories, useProducts } from "@/components/menu/useMenuRecords";
import { RecordList } from "@/components/office/RecordList";
import { RetireButton } from "@/components/office/RetireButton";
import { RETIRED } from "@/components/office/retired";
import type { ManageSection } from "@/components/office/sections";

function CategoryList(): ReactElement {
  const categories = useCategories();
  const onTill = categories.filter(({ active }) => active);
  const products = groupBy(
    useProducts().filter(({ active }) => active),
    ({ categoryId }) => categoryId,
  );
  const contentsOf = ({ id }: Category): string =>
    countOf(products.get(id)?.length ?? 0, "product");
  return (
    <RecordList<Category>
      title="Categories"
      subtitle={`${onTill.length} on the till, in this order`}
      source={categories}
      addLabel="New category"
      empty={{
        icon: "albums-outline",
        title: "No categories yet",
        message: "Each is a tab on the till, such as Draught or Mains.",
      }}
      row={(category) => ({
        title: category.name,
        detail: contentsOf(category),
        pills: [!category.active && RETIRED],
        buttons: category.active && (
          <ReorderButtons path="/categories" record={category} among={onTill} />
        ),
      })}
      editor={(category) => (
        <RecordForm<{ name: string }>
          title={category?.name ?? "New category"}
          initial={{ name: category?.name ?? "" }}
          fields={[
            {
              kind: "text",
              name: "name",
              label: "Name",
              required: true,
              input: { autoFocus: !category },
            },
            !!category?.active &&
              products.has(category.id) && {
                kind: "note",
                content: `Retiring it takes its ${contentsOf(category)} off the till too.`,
              },
          ]}
          onSave={saveTo("/categories", category)}
          actions={<RetireButton path="/categories" record={category} />}
        />
      )}
    />
  );
}

export const section: ManageSection = {
  id: "categories",
  title: "Categories",
  icon: "albums-outline",
  group: "Menu",
  order: 20,
  needs: "backOffice",
  Screen: CategoryList,
};
