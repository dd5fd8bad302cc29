import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type Page,
  type Product,
  type ProductBarcode,
  productBarcodeSchema,
  productInputSchema,
  productQuerySchema,
  productRejectionSchema,
  productSchema,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { AdminOnly, CurrentActor, Documented, IdParam } from '../http/decorators';
import { PageQueryDto } from '../http/paging';
import { ProductsService } from './products.service';

class ProductQueryDto extends createZodDto(productQuerySchema) {}
class ProductInputDto extends createZodDto(productInputSchema) {}
class ProductRejectionDto extends createZodDto(productRejectionSchema) {}

@Controller('products')
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
  @Documented('List products by name', createPageSchema(productSchema))
  listProducts(
    @CurrentActor() actor: Actor,
    @Query() query: ProductQueryDto,
  ): Promise<Page<Product>> {
    return this.products.listProducts(actor, query);
  }

  @Post()
  @Documented('Create a product, or return the one with the same details', productSchema)
  saveProduct(@CurrentActor() actor: Actor, @Body() input: ProductInputDto): Promise<Product> {
    return this.products.saveProduct(actor, input);
  }

  @Get(':id')
  @Documented('Get a product', productSchema)
  getProduct(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Product> {
    return this.products.getProduct(actor, id);
  }

  @Patch(':id')
  @AdminOnly()
  @Documented('Correct a product for all of its containers', productSchema)
  correctProduct(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() input: ProductInputDto,
  ): Promise<Product> {
    return this.products.correctProduct(actor, id, input);
  }

  @Post(':id/approve')
  @AdminOnly()
  @HttpCode(200)
  @Documented('Approve a pending or rejected product', productSchema)
  approveProduct(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Product> {
    return this.products.setApproval(actor, id, { approval: 'approved', rejectReason: null });
  }

  @Post(':id/reject')
  @AdminOnly()
  @HttpCode(200)
  @Documented('Reject a product, so that it takes no new containers', productSchema)
  rejectProduct(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() { reason }: ProductRejectionDto,
  ): Promise<Product> {
    return this.products.setApproval(actor, id, { approval: 'rejected', rejectReason: reason });
  }

  @Get(':id/barcodes')
  @Documented('List the barcodes that find a product', createPageSchema(productBarcodeSchema))
  listBarcodes(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<Page<ProductBarcode>> {
    return this.products.listBarcodes(actor, id, cursor);
  }

  @Delete(':id/barcodes/:barcodeId')
  @AdminOnly()
  @HttpCode(204)
  @Documented('Stop a barcode from finding a product')
  unlinkBarcode(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('barcodeId') barcodeId: string,
  ): Promise<void> {
    return this.products.unlinkBarcode(actor, id, barcodeId);
  }
}
